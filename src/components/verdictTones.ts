import type {ClosureVerdict} from '@/domain/lot/types';

import type {Tone} from './tones';

export const VERDICT_TONES: Record<ClosureVerdict, Tone> = {
  closes: 'success',
  closesLoosely: 'warning',
  doesNotClose: 'danger',
  notChecked: 'neutral',
};
