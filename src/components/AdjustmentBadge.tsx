import Scale from 'lucide-react-native/icons/scale';

import {Badge} from './Badge';

export function AdjustmentBadge() {
  return (
    <Badge label="Adjusted by the compass rule" tone="primary" icon={Scale} />
  );
}
