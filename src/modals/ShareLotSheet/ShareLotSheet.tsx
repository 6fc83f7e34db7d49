import type {LucideIcon} from 'lucide-react-native';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Earth from 'lucide-react-native/icons/earth';
import FileText from 'lucide-react-native/icons/file-text';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Table from 'lucide-react-native/icons/table';
import {ActivityIndicator} from 'react-native';

import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {RowGroup} from '@/components/RowGroup';
import {type Lot, formatLotName} from '@/domain/lot';
import {
  type ExportFormat,
  type MissingInput,
  getMissingInput,
} from '@/domain/lot/report';
import {useColors} from '@/hooks/useTheme';

import {BottomSheet} from '../BottomSheet';
import {useShareLot} from './useShareLot';

const FORMAT_ROWS: {
  format: ExportFormat;
  icon: LucideIcon;
  title: string;
  subtitle: string;
}[] = [
  {
    format: 'pdf',
    icon: LandPlot,
    title: 'Sketch plan (PDF)',
    subtitle: 'A4, to scale, with courses',
  },
  {
    format: 'txt',
    icon: FileText,
    title: 'Text report',
    subtitle: 'Computation and technical description',
  },
  {
    format: 'csv',
    icon: Table,
    title: 'Spreadsheet (CSV)',
    subtitle: 'Courses and corners',
  },
  {
    format: 'kml',
    icon: Earth,
    title: 'Google Earth (KML)',
    subtitle: 'Boundary in WGS84',
  },
  {
    format: 'dxf',
    icon: DraftingCompass,
    title: 'CAD drawing (DXF)',
    subtitle: 'Grid coordinates, on layers',
  },
];

const MISSING_INPUT_MESSAGES: Record<MissingInput, string> = {
  courses: 'Needs at least three courses',
  tiePoint: 'Needs a tie point',
  tieLine: 'Needs a tie line',
};

interface ShareLotSheetProps {
  lot: Lot;
  isVisible: boolean;
  onClose: () => void;
}

export function ShareLotSheet({lot, isVisible, onClose}: ShareLotSheetProps) {
  const colors = useColors();
  const {pendingFormat, hasFailed, shareLot, cancelShare, onClosed} =
    useShareLot(lot, onClose);

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Share"
      subtitle={formatLotName(lot)}
      onClose={cancelShare}
      onClosed={onClosed}
      footer={
        hasFailed && (
          <Notice
            tone="danger"
            title="Could not create the file"
            message="Check that this device has free storage, then try again."
            className="flex-1"
          />
        )
      }>
      {lot.tiePoint?.isSample && (
        <Notice
          tone="warning"
          title="The tie point is a sample"
          message="It is not a real monument, and each file says so."
        />
      )}
      <RowGroup>
        {FORMAT_ROWS.map(({format, icon, title, subtitle}) => {
          const missingInput = getMissingInput(lot, format);
          return (
            <ListRow
              key={format}
              icon={icon}
              title={title}
              subtitle={
                missingInput ? MISSING_INPUT_MESSAGES[missingInput] : subtitle
              }
              isDisabled={missingInput !== null || pendingFormat !== null}
              onPress={() => shareLot(format)}
              trailing={
                format === pendingFormat && (
                  <ActivityIndicator
                    accessibilityLabel="Creating the file"
                    color={colors.primary}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
    </BottomSheet>
  );
}
