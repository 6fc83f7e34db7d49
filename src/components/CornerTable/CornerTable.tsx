import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import {type ReactElement, useState} from 'react';
import {ScrollView} from 'react-native';

import {angleFormatAtom} from '@/atoms/settingsAtoms';
import type {Lot, LotComputation} from '@/domain/lot';
import {formatCornerListText, formatCornerText} from '@/domain/lot/corners';
import {useCopyText} from '@/hooks/useCopyText';

import {CornerRow} from './CornerRow';
import {CornerTableHeader} from './CornerTableHeader';
import {MissingCornersNotice} from './MissingCornersNotice';

interface CornerTableProps {
  lot: Lot;
  computation: LotComputation;
  /** Scrolls with the corners, edge to edge. */
  header?: ReactElement;
}

/** The coordinates of each corner. Fills its parent and scrolls. */
export function CornerTable({lot, computation, header}: CornerTableProps) {
  const angleFormat = useAtomValue(angleFormatAtom);
  const copyText = useCopyText();
  const [includesWgs84, setIncludesWgs84] = useState(false);
  const {tiePoint} = lot;
  const {gridCorners} = computation;

  if (!tiePoint || !gridCorners?.length) {
    return (
      <ScrollView>
        {header}
        <MissingCornersNotice lot={lot} />
      </ScrollView>
    );
  }

  const textOptions = {lot, tiePoint, computation, angleFormat, includesWgs84};
  return (
    <FlashList
      data={gridCorners}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <>
          {header}
          <CornerTableHeader
            tiePoint={tiePoint}
            computation={computation}
            includesWgs84={includesWgs84}
            onToggleWgs84={setIncludesWgs84}
            onCopyAll={() =>
              copyText(
                formatCornerListText(gridCorners, textOptions),
                'Corners copied',
              )
            }
          />
        </>
      }
      renderItem={({item, index}) => (
        <CornerRow
          cornerNumber={index + 1}
          grid={item}
          tiePoint={tiePoint}
          includesWgs84={includesWgs84}
          onCopy={() =>
            copyText(
              formatCornerText(item, index + 1, textOptions),
              `Corner ${index + 1} copied`,
            )
          }
        />
      )}
    />
  );
}
