import {useAtomValue} from 'jotai';

import {Text} from '@/components/Text';
import {
  type DescriptionWarning,
  type TextSpan,
  splitExcerpt,
} from '@/domain/lot';

import {titleTextAtom} from '../atoms';

interface SourceExcerptProps {
  span: TextSpan;
  /** Their spans are marked. */
  warnings?: readonly DescriptionWarning[];
  variant?: 'caption' | 'body';
}

/** Quotes the pasted text. */
export function SourceExcerpt({
  span,
  warnings = [],
  variant = 'caption',
}: SourceExcerptProps) {
  const source = useAtomValue(titleTextAtom);
  const parts = splitExcerpt(
    source,
    span,
    warnings.map(warning => warning.span),
  );
  return (
    <Text variant={variant}>
      {parts.map(({start, text, isMarked}) =>
        isMarked ? (
          <Text
            key={start}
            testID="doubtful-text"
            variant={variant}
            className="bg-warning-tint font-sans-semibold text-warning underline">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
