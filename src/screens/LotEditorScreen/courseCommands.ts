import type {LucideIcon} from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import Trash from 'lucide-react-native/icons/trash';

import type {Tone} from '@/components/tones';
import type {CourseTarget} from '@/domain/lot/editing';

import type {CourseActions} from './useCourseActions';

interface CourseCommand {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  execute: () => void;
}

/** Returns the commands of an entered course, for its menu and its accessibility actions. */
export function createCourseCommands(
  target: CourseTarget,
  courseCount: number,
  actions: CourseActions,
): CourseCommand[] {
  const commonCommands: CourseCommand[] = [
    {
      label: 'Reverse direction',
      icon: ArrowLeftRight,
      execute: () => actions.reverseCourse(target),
    },
    {
      label: 'Delete',
      icon: Trash,
      tone: 'danger',
      execute: () => actions.deleteCourse(target),
    },
  ];
  if (target.kind === 'tieLine') {
    return commonCommands;
  }

  const {index} = target;
  const moveCommands = [
    {label: 'Move up', icon: ArrowUp, toIndex: index - 1},
    {label: 'Move down', icon: ArrowDown, toIndex: index + 1},
  ]
    .filter(({toIndex}) => toIndex >= 0 && toIndex < courseCount)
    .map(({toIndex, ...command}) => ({
      ...command,
      execute: () => actions.moveCourse(index, toIndex),
    }));
  return [
    {
      label: 'Insert before',
      icon: ListStart,
      execute: () => actions.editCourse({kind: 'new', index}),
    },
    {
      label: 'Insert after',
      icon: ListEnd,
      execute: () => actions.editCourse({kind: 'new', index: index + 1}),
    },
    ...moveCommands,
    ...commonCommands,
  ];
}
