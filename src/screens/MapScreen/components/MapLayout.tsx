import {type ReactNode, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SHADOWS} from '@/constants/tokens';
import type {MapInsets} from '@/domain/map';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useIsTablet} from '@/hooks/useIsTablet';
import {mergeClasses} from '@/utils/mergeClasses';

import {useIsShortWindow} from '../useIsShortWindow';
import {OfflineBanner} from './OfflineBanner';

/** The column of the search field and the side card, margins included. */
const SIDE_COLUMN_WIDTH = 432;

interface MapLayoutProps {
  renderMap: (insets: MapInsets) => ReactNode;
  header: ReactNode;
  card: ReactNode;
  /** Lets the card cover most of the map. In a short window it then replaces the header. */
  isCardTall: boolean;
  locateButton: ReactNode;
}

/**
 * Lays the controls over a map that fills the screen, status bar included, and
 * tells the map which edges they cover. The card is at the bottom of an upright
 * phone, and otherwise at the side.
 */
export function MapLayout({
  renderMap,
  header,
  card,
  isCardTall,
  locateButton,
}: MapLayoutProps) {
  const safeArea = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isTablet = useIsTablet();
  const isOnline = useIsOnline();
  const isHeaderHidden = useIsShortWindow() && isCardTall;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  const isWide = isTablet || width > height;
  const sideCard = isWide && card;
  const bottomCard = !isWide && card;
  // The tab bar covers the left safe area on a tablet and the bottom one on a phone.
  const padding = {
    paddingTop: safeArea.top,
    paddingRight: safeArea.right,
    paddingBottom: isTablet ? safeArea.bottom : 0,
    paddingLeft: isTablet ? 0 : safeArea.left,
  };
  // Beside a side card, the header and the banner are in the covered column too.
  const insets = sideCard
    ? {
        top: padding.paddingTop,
        bottom: padding.paddingBottom,
        left: padding.paddingLeft + SIDE_COLUMN_WIDTH,
      }
    : {
        top: padding.paddingTop + (isHeaderHidden ? 0 : headerHeight),
        bottom: padding.paddingBottom + footerHeight,
        left: padding.paddingLeft,
      };

  return (
    <View className="flex-1">
      {renderMap(insets)}
      <View pointerEvents="box-none" style={padding} className="flex-1">
        <View
          pointerEvents="box-none"
          style={isWide ? {width: SIDE_COLUMN_WIDTH} : undefined}
          className="flex-1">
          <View
            pointerEvents="box-none"
            onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
            className={mergeClasses('gap-1 pt-3', isHeaderHidden && 'hidden')}>
            {header}
          </View>
          {sideCard && (
            <View
              style={SHADOWS.floating}
              className="mx-5 mb-4 mt-2 shrink overflow-hidden rounded-sheet bg-surface">
              {sideCard}
            </View>
          )}
        </View>
        <View
          pointerEvents="box-none"
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          className={mergeClasses(
            'max-h-[42%]',
            isCardTall && 'max-h-[64%]',
            isHeaderHidden && 'max-h-[80%]',
          )}>
          {bottomCard ? (
            <View
              style={SHADOWS.floating}
              className="shrink overflow-hidden rounded-t-sheet bg-surface">
              {bottomCard}
            </View>
          ) : (
            !isOnline &&
            !isHeaderHidden && (
              <View pointerEvents="none" className="pb-5 pl-5 pr-20">
                <OfflineBanner />
              </View>
            )
          )}
        </View>
      </View>
      <View
        className="absolute mb-4 mr-5"
        style={{
          right: padding.paddingRight,
          bottom: padding.paddingBottom + (bottomCard ? footerHeight : 0),
        }}>
        {locateButton}
      </View>
    </View>
  );
}
