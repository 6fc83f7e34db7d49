import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {Pressable, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {IconButton} from '@/components/IconButton';
import {Separator} from '@/components/Separator';
import {formatLotName} from '@/domain/lot';

import type {LotEntry} from '../lotEntries';
import type {LotActions} from '../useLotActions';
import {DraftBar} from './DraftBar';
import {LotSummary} from './LotSummary';
import {SwipeAction} from './SwipeAction';

interface LotRowProps {
  entry: LotEntry;
  actions: LotActions;
  isSelected: boolean;
  onPress: (lotId: string) => void;
}

export function LotRow({entry, actions, isSelected, onPress}: LotRowProps) {
  const {lot, isSaved, hasDraft} = entry;
  const [isSwiped, setIsSwiped] = useState(false);

  const duplicateAction = {
    name: 'duplicate',
    label: 'Duplicate',
    icon: Copy,
    tone: 'primary',
    onActivate: () => actions.duplicateLot(lot.id),
  } as const;
  const deleteAction = {
    name: 'delete',
    label: 'Delete',
    icon: Trash,
    tone: 'danger',
    onActivate: () => actions.openSheet(isSaved ? 'delete' : 'discard', entry),
  } as const;
  const rowActions = isSaved ? [duplicateAction, deleteAction] : [deleteAction];

  function renderSwipeActions(swipeable: SwipeableMethods) {
    return (
      <View aria-hidden={!isSwiped} className="flex-row">
        {rowActions.map(({name, onActivate, ...appearance}) => (
          <SwipeAction
            key={name}
            {...appearance}
            isRevealed={isSwiped}
            onPress={() => {
              swipeable.close();
              onActivate();
            }}
          />
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) =>
        renderSwipeActions(swipeable)
      }>
      <View className={isSelected ? 'bg-primary-tint' : 'bg-surface'}>
        <Pressable
          role="button"
          testID="lot-row"
          aria-selected={isSelected}
          disabled={isSwiped}
          accessibilityActions={rowActions.map(({name, label}) => ({
            name,
            label,
          }))}
          onAccessibilityAction={({nativeEvent}) =>
            rowActions
              .find(({name}) => name === nativeEvent.actionName)
              ?.onActivate()
          }
          onPress={() => onPress(lot.id)}
          className="px-5 py-3.5 active:opacity-60">
          <LotSummary entry={entry} />
        </Pressable>
        {isSaved && (
          <IconButton
            icon={Ellipsis}
            label={`Actions for ${formatLotName(lot)}`}
            onPress={() => actions.openSheet('actions', entry)}
            className="absolute right-2 top-1"
          />
        )}
        {hasDraft && <DraftBar entry={entry} actions={actions} />}
        <Separator className="mx-5" />
      </View>
    </Swipeable>
  );
}
