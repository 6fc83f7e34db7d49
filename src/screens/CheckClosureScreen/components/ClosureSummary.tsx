import {View} from 'react-native';

import {ClosureBanner} from '@/components/ClosureBanner';
import {RowGroup} from '@/components/RowGroup';
import {Separator} from '@/components/Separator';
import {ValueRow} from '@/components/ValueRow';
import {formatArea, formatMisclosure} from '@/domain/lot/traverse';
import type {LotComputation} from '@/domain/lot/types';

export function ClosureSummary({computation}: {computation: LotComputation}) {
  const {area, areaComparison, courses, isAreaUnreliable, misclosure, verdict} =
    computation;
  const areaLabel = courses.some(course => course.correction)
    ? 'Area as corrected'
    : 'Area as written';

  return (
    <View>
      <ClosureBanner computation={computation} />
      <RowGroup>
        {area !== null && (
          <ValueRow
            label={isAreaUnreliable ? `${areaLabel} (unreliable)` : areaLabel}
            value={formatArea(area)}
          />
        )}
        {areaComparison && (
          <ValueRow
            label="Area on the title"
            value={formatArea(areaComparison.declaredArea)}
          />
        )}
        {(verdict === 'closes' || verdict === 'closesLoosely') && (
          <ValueRow label="Misclosure" value={formatMisclosure(misclosure)} />
        )}
      </RowGroup>
      <Separator />
    </View>
  );
}
