import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {memo} from 'react';
import {View} from 'react-native';

import {SHADOWS} from '@/constants/tokens';

import {IconButton} from '../IconButton';

const ZOOM_STEP = 2;

interface ZoomControlsProps {
  isFitted: boolean;
  onZoom: (factor: number) => void;
  onFit: () => void;
}

/** Zooms without a pinch, for one hand or a screen reader. A fitted plot shows one button. */
export const ZoomControls = memo(function ZoomControls({
  isFitted,
  onZoom,
  onFit,
}: ZoomControlsProps) {
  return (
    <View
      style={SHADOWS.floating}
      className="absolute right-3 top-3 flex-row gap-1 rounded-full bg-surface p-0.5">
      {!isFitted && (
        <>
          <IconButton icon={Scan} label="Fit the lot" onPress={onFit} />
          <IconButton
            icon={Minus}
            label="Zoom out"
            onPress={() => onZoom(1 / ZOOM_STEP)}
          />
        </>
      )}
      <IconButton
        icon={isFitted ? ZoomIn : Plus}
        label="Zoom in"
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </View>
  );
});
