import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {MAX_TEXT_SCALE} from '@/constants/tokens';
import {mergeClasses} from '@/utils/mergeClasses';

const VARIANT_CLASSES = {
  display: 'font-sans-bold text-display',
  title: 'font-sans-bold text-title',
  headline: 'font-sans-semibold text-headline',
  label: 'font-sans-semibold text-body',
  body: 'font-sans text-body',
  caption: 'font-sans text-caption text-secondary',
  badge: 'font-sans-semibold text-badge',
  figure: 'font-mono text-figure',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

/** Does not shrink in a row, as on a phone. Add `shrink` or `flex-1` to let it wrap. */
export function Text({variant = 'body', className, ...props}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={mergeClasses(
        'min-w-0 shrink-0 text-foreground',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}
    />
  );
}
