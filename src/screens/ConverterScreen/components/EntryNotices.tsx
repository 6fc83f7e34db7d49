import {View} from 'react-native';

import {PasteErrorNotice} from '@/components/CoordinateFields';
import {Notice} from '@/components/Notice';
import {PointOriginBadge} from '@/components/PointOriginBadge';
import {Text} from '@/components/Text';
import {type ConverterEntry, getEntryOrigin} from '@/domain/converter';
import type {ControlPoint} from '@/domain/dataset';
import {createTiePoint, formatTiePointName} from '@/domain/lot';
import {SAMPLE_POINT_WARNING} from '@/domain/search';

interface EntryNoticesProps {
  entry: ConverterEntry;
  sourcePoint: ControlPoint | null;
  pasteError?: string;
  pasteAssumptions?: string | null;
}

/** Where the entered values come from, and what to beware of. */
export function EntryNotices({
  entry,
  sourcePoint,
  pasteError,
  pasteAssumptions,
}: EntryNoticesProps) {
  const origin = getEntryOrigin(entry, sourcePoint);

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
      {pasteAssumptions ? (
        <Notice
          tone="warning"
          title="Check the pasted position"
          message={pasteAssumptions}
        />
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
