import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {Platform, Pressable, View, useWindowDimensions} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {useIsKeyboardCompact} from '@/hooks/useIsKeyboardCompact';
import {useIsTablet} from '@/hooks/useIsTablet';
import {mergeClasses} from '@/utils/mergeClasses';

import {SheetScrollView} from './SheetScrollView';

const SCREEN_MARGIN = 24;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Called for the Close button, a tap outside and Android's Back. */
  onClose: () => void;
  /** Called once the sheet has left the screen. See `useSheetAction`. */
  onClosed?: () => void;
  /** Shown before the title, such as a Back button. */
  leading?: ReactNode;
  /** Buttons that stay visible under the content. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling and margins to `children`, for a virtualized list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** Rises from the bottom on a phone and is a centred dialog on a tablet. */
export function BottomSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  onClosed,
  leading,
  footer,
  isFullHeight = false,
  children,
}: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isTablet = useIsTablet();
  const isKeyboardCompact = useIsKeyboardCompact();
  const bottomStyle = isTablet
    ? {marginBottom: insets.bottom + SCREEN_MARGIN}
    : {paddingBottom: insets.bottom};
  // onModalHide precedes the end of the native dismissal; only iOS reports that, as onDismiss.
  const closedEventName = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      // The default backdrop is an unlabelled control for a screen reader.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={() => onClose()}
          style={{flex: 1, backgroundColor: 'black'}}
        />
      }
      {...{[closedEventName]: () => onClosed?.()}}
      animationIn={isTablet ? 'fadeIn' : 'slideInUp'}
      animationOut={isTablet ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={220}
      animationOutTiming={180}
      backdropOpacity={0.45}
      backdropTransitionOutTiming={1}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      style={{margin: 0}}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{flex: 1, justifyContent: isTablet ? 'center' : 'flex-end'}}>
        <View
          onAccessibilityEscape={onClose}
          style={
            isKeyboardCompact
              ? {marginTop: insets.top}
              : {marginTop: insets.top + SCREEN_MARGIN, ...bottomStyle}
          }
          className={mergeClasses(
            'w-full max-w-[520px] shrink self-center overflow-hidden rounded-t-sheet bg-surface',
            isTablet && 'max-h-[720px] rounded-b-sheet',
            isFullHeight && 'flex-1',
          )}>
          {!isKeyboardCompact && (
            <View
              className={mergeClasses(
                'flex-row items-center pb-1 pr-2 pt-3',
                leading ? 'pl-1' : 'pl-5',
              )}>
              {leading}
              <View className="flex-1">
                <Text variant="title" role="heading" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
          )}
          {isFullHeight ? (
            <View className="flex-1">{children}</View>
          ) : (
            <SheetScrollView>{children}</SheetScrollView>
          )}
          {footer && !isKeyboardCompact ? (
            <View className="flex-row gap-2 px-5 pb-4 pt-2">{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
