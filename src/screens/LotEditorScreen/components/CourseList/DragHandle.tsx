import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {Pressable} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';

import {Icon} from '@/components/Icon';

/** Hidden from screen readers, which use the row's Move up and Move down actions. */
export function DragHandle() {
  const startDrag = useReorderableDrag();

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={startDrag}
      className="w-12 items-center justify-center pr-2.5 active:opacity-60">
      <Icon icon={GripVertical} color="secondary" />
    </Pressable>
  );
}
