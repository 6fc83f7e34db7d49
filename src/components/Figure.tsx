import {Text as NativeText} from 'react-native';

import {FONT_FAMILIES} from '@/constants/tokens';

import {Text, type TextProps} from './Text';

const DIGIT_GROUP_SEPARATOR = /(?<=\d)(\s)(?=\d{3})/;
const SEPARATOR_STYLE = {fontFamily: FONT_FAMILIES.sans, letterSpacing: 2};

interface FigureProps extends Omit<TextProps, 'variant' | 'children'> {
  children: string;
}

/** A coordinate, bearing or distance, in the monospaced font. */
export function Figure({children, ...props}: FigureProps) {
  // Geist Mono has no thin space, so separators use the proportional font.
  // split() puts them at the odd indexes.
  const parts = children.split(DIGIT_GROUP_SEPARATOR);

  return (
    <Text variant="figure" {...props}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <NativeText key={index} style={SEPARATOR_STYLE}>
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}
