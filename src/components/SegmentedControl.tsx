import {Pressable, View} from 'react-native';

import {SHADOWS} from '@/constants/tokens';
import {mergeClasses} from '@/utils/mergeClasses';

import {Text} from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  /** Null while the user has not chosen. */
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
}

/** In a row, give it a width or `flex-1`: on a phone it would otherwise take the whole row. */
export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses(
        'flex-row rounded-control bg-muted p-1',
        className,
      )}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: 4, bottom: 4}}
            onPress={() => onChange(segment.value)}
            style={isSelected ? SHADOWS.raised : undefined}
            className={mergeClasses(
              'min-h-10 min-w-10 grow items-center justify-center rounded-segment px-1 active:opacity-70',
              // A single word has nowhere to wrap.
              segment.label.includes(' ') && 'shrink',
              isSelected && 'bg-surface dark:bg-border',
            )}>
            <Text
              variant="label"
              className={mergeClasses(
                'text-center text-control',
                !isSelected && 'text-secondary',
              )}>
              {segment.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
