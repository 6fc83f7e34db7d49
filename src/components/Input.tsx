import {type ReactNode, type Ref, useState} from 'react';
import {
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {MAX_TEXT_SCALE} from '@/constants/tokens';
import {useColors} from '@/hooks/useTheme';
import {mergeClasses} from '@/utils/mergeClasses';

import {Text} from './Text';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Read by screen readers. */
  label: string;
  /** Shown after the text, such as `m`. */
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isMonospaced?: boolean;
  isInvalid?: boolean;
  /** Applies to the box, like `className`. */
  style?: ViewStyle;
}

/** A text box with no visible label. Autocorrect is off: IDs and figures are not words. */
export function Input({
  label,
  unit,
  leading,
  trailing,
  isMonospaced = false,
  isInvalid = false,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={style}
      className={mergeClasses(
        'min-h-[52px] flex-row items-center gap-1 rounded-control border-2 border-muted bg-muted px-2.5',
        className,
        isFocused && 'border-primary bg-surface',
        isInvalid && 'border-danger',
      )}>
      {leading}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.secondary}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // No line height: on iOS it shifts a single line of text off centre.
        className={mergeClasses(
          'w-0 flex-1 self-stretch px-0 py-2 text-[1rem] text-foreground',
          isMonospaced ? 'font-mono' : 'font-sans',
        )}
        {...props}
      />
      {unit ? (
        <Text aria-hidden className="text-figure text-secondary">
          {unit}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}
