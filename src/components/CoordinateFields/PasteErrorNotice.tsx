import {Notice} from '../Notice';

export function PasteErrorNotice({error}: {error?: string}) {
  return error ? (
    <Notice tone="danger" title="Nothing was pasted" message={`${error}.`} />
  ) : null;
}
