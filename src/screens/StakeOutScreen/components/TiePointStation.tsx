import Crosshair from 'lucide-react-native/icons/crosshair';

import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {type Lot, formatTiePointName} from '@/domain/lot';

export function TiePointStation({lot: {tiePoint, tieLine}}: {lot: Lot}) {
  return tieLine ? (
    <ListRow
      icon={Crosshair}
      title={tiePoint ? formatTiePointName(tiePoint) : 'Start of the tie line'}
      subtitle="Station"
    />
  ) : (
    <Notice
      tone="neutral"
      title="This lot has no tie line"
      message="Add it to the courses, or use a corner as the station."
    />
  );
}
