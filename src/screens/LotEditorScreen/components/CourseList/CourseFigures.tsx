import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Figure} from '@/components/Figure';
import type {Tone} from '@/components/tones';
import {formatDistance} from '@/domain/lot/traverse';

interface CourseFiguresProps {
  label: string;
  tone?: Tone;
  bearingText: string;
  distance: number;
}

/** A distance that does not fit beside its bearing moves, whole, to the next line. */
export function CourseFigures({
  label,
  tone,
  bearingText,
  distance,
}: CourseFiguresProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Badge label={label} tone={tone} className="min-w-12 px-1" />
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Figure className="leading-[1.125rem]">{bearingText}</Figure>
        <Figure className="ml-auto leading-[1.125rem]">
          {formatDistance(distance)}
        </Figure>
      </View>
    </View>
  );
}
