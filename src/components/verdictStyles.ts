import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type {ClosureVerdict} from '@/domain/lot/types';

import type {Tone} from './tones';

export const VERDICT_STYLES: Record<
  ClosureVerdict,
  {tone: Tone; icon: LucideIcon}
> = {
  closes: {tone: 'success', icon: CircleCheck},
  closesLoosely: {tone: 'warning', icon: CircleAlert},
  doesNotClose: {tone: 'danger', icon: TriangleAlert},
  notChecked: {tone: 'neutral', icon: CircleDashed},
};
