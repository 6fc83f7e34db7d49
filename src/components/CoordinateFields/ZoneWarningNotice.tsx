import {Notice} from '../Notice';

export function ZoneWarningNotice({warning}: {warning: string | null}) {
  return warning ? (
    <Notice
      tone="warning"
      title="Check the zone"
      message={warning}
      className="mb-2"
    />
  ) : null;
}
