import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import {memo} from 'react';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Text} from '@/components/Text';
import {
  type CourseTarget,
  type EntryMode,
  type KeypadKey,
  getTargetCourse,
} from '@/domain/lot/editing';
import {useOpenLot} from '@/hooks/useOpenLot';

import {formatCourseTitle} from '../../formatCourseTitle';

const NOTATIONS = [
  {value: 'bearing', label: 'Bearing'},
  {value: 'azimuth', label: 'Azimuth'},
] as const;

interface KeypadHeaderProps {
  target: CourseTarget;
  notation: EntryMode['notation'];
  isCompact: boolean;
  onKey: (key: KeypadKey) => void;
  onOpenMenu: (target: CourseTarget) => void;
  onDiscard: () => void;
}

export const KeypadHeader = memo(function KeypadHeader({
  target,
  notation,
  isCompact,
  onKey,
  onOpenMenu,
  onDiscard,
}: KeypadHeaderProps) {
  const {lot, computation} = useOpenLot();

  return (
    <View className="flex-row items-center gap-1">
      <Text
        variant={isCompact ? 'label' : 'headline'}
        role="heading"
        numberOfLines={2}
        className="flex-1 leading-[1.2rem]">
        {formatCourseTitle(target, computation.courses.length)}
      </Text>
      {getTargetCourse(lot, target) ? (
        <IconButton
          icon={Ellipsis}
          label="Course actions"
          onPress={() => onOpenMenu(target)}
        />
      ) : (
        <IconButton icon={Trash} label="Discard course" onPress={onDiscard} />
      )}
      <SegmentedControl
        label="Direction notation"
        segments={NOTATIONS}
        className="w-44"
        value={notation}
        onChange={value => onKey({kind: 'notation', notation: value})}
      />
    </View>
  );
});
