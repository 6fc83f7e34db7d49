import {
  SELF_CROSSING_MESSAGE,
  describeAreaDifference,
  describeVerdict,
} from '@/domain/lot/traverse';
import type {LotComputation} from '@/domain/lot/types';

import {Notice} from './Notice';
import {VERDICT_STYLES} from './verdictStyles';

interface ClosureBannerProps {
  computation: LotComputation;
  /** Omits the difference from the declared area, for a caller that shows it elsewhere. */
  isBrief?: boolean;
  onPress?: () => void;
}

/** The verdict, the declared-area check and any self-crossing. Renders nothing without a verdict. */
export function ClosureBanner({
  computation,
  isBrief = false,
  onPress,
}: ClosureBannerProps) {
  const {verdict, areaComparison, isSelfCrossing, isAreaUnreliable} =
    computation;
  if (!verdict) {
    return null;
  }
  const areaStatus =
    areaComparison &&
    !isAreaUnreliable &&
    (areaComparison.isInAgreement
      ? 'area matches the title'
      : 'area differs from the title');
  const details = [
    isSelfCrossing && `${SELF_CROSSING_MESSAGE}.`,
    areaComparison &&
      !isBrief &&
      `Area is ${describeAreaDifference(areaComparison)}.`,
  ];
  const reliableTone =
    areaComparison?.isInAgreement === false
      ? 'warning'
      : VERDICT_STYLES[verdict].tone;

  return (
    <Notice
      tone={isAreaUnreliable ? 'danger' : reliableTone}
      title={[describeVerdict(computation), areaStatus]
        .filter(Boolean)
        .join(' · ')}
      message={details.filter(Boolean).join(' ')}
      onPress={onPress}
    />
  );
}
