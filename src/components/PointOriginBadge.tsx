import FileUser from 'lucide-react-native/icons/file-user';
import FlaskConical from 'lucide-react-native/icons/flask-conical';

import type {PointOrigin} from '@/domain/dataset';

import {Badge} from './Badge';

const ORIGIN_BADGES = {
  sample: {label: 'Sample', tone: 'warning', icon: FlaskConical},
  imported: {label: 'My point', tone: 'success', icon: FileUser},
} as const;

/** Marks a sample or an imported point. A dataset point has no badge. */
export function PointOriginBadge({origin}: {origin: PointOrigin}) {
  return origin === 'dataset' ? null : <Badge {...ORIGIN_BADGES[origin]} />;
}
