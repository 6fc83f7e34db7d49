import {isSuperseded} from '@/domain/search';

import {Notice} from './Notice';

export function PointRemarksNotice({remarks}: {remarks: string | null}) {
  if (!remarks) {
    return null;
  }
  return isSuperseded(remarks) ? (
    <Notice
      tone="danger"
      title="These coordinates are superseded"
      message={remarks}
    />
  ) : (
    <Notice tone="warning" title="Remarks" message={remarks} />
  );
}
