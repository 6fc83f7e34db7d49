import {VERDICT_LABELS} from '@/domain/lot/traverse';
import type {LotComputation} from '@/domain/lot/types';

import {Badge} from './Badge';
import {VERDICT_STYLES} from './verdictStyles';

/** Renders nothing for a lot without a verdict. */
export function ClosureBadge({computation}: {computation: LotComputation}) {
  const {verdict, isSelfCrossing} = computation;
  if (!verdict) {
    return null;
  }
  const {tone, icon} =
    VERDICT_STYLES[isSelfCrossing ? 'doesNotClose' : verdict];
  const suffix =
    isSelfCrossing && verdict !== 'doesNotClose' ? ' · crosses itself' : '';
  return (
    <Badge label={VERDICT_LABELS[verdict] + suffix} tone={tone} icon={icon} />
  );
}
