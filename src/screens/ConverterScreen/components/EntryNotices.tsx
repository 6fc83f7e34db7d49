import {View} from 'react-native';

import {Button} from '@/components/Button';
import {PasteErrorNotice} from '@/components/CoordinateFields';
import {Notice} from '@/components/Notice';
import {PointOriginBadge} from '@/components/PointOriginBadge';
import {Text} from '@/components/Text';
import {
  couldBeWgs84,
  describePasteAssumptions,
  getEntryOrigin,
} from '@/domain/converter';
import type {ControlPoint} from '@/domain/dataset';
import {createTiePoint, formatTiePointName} from '@/domain/lot';
import {SAMPLE_POINT_WARNING} from '@/domain/search';

import type {Converter} from '../useConverter';

interface EntryNoticesProps {
  converter: Converter;
  sourcePoint: ControlPoint | null;
}

/** Where the entered values come from, and what to beware of. */
export function EntryNotices({converter, sourcePoint}: EntryNoticesProps) {
  const {entry, outcome} = converter;
  const {pasted, pasteError} = outcome;
  const origin = getEntryOrigin(entry, sourcePoint);
  const pasteAssumptions = pasted && describePasteAssumptions(pasted, entry);

  return (
    <>
      {origin && (
        <View className="flex-row items-center gap-2">
          <Text variant="label" className="flex-1">
            {sourcePoint
              ? formatTiePointName(createTiePoint(sourcePoint))
              : SAMPLE_POINT_WARNING}
          </Text>
          <PointOriginBadge origin={origin} />
        </View>
      )}
      <PasteErrorNotice error={pasteError} />
      {pasted && pasteAssumptions ? (
        <Notice
          tone="warning"
          title="Check the pasted position"
          message={pasteAssumptions}>
          {couldBeWgs84(pasted, entry) && (
            <Button
              variant="text"
              label="Read it as WGS84"
              onPress={() => converter.loadAsWgs84(pasted)}
              className="-mb-2.5 self-start"
            />
          )}
        </Notice>
      ) : null}
      {entry.localDatum === 'Luzon 1911' && (
        <Notice
          tone="warning"
          title="Luzon 1911, not PRS92"
          message="Grid and geographic results stay on Luzon 1911. WGS84 is approximate: typically 2–20 m off. Reset returns to PRS92."
        />
      )}
    </>
  );
}
