import {useAtomValue, useSetAtom} from 'jotai';
import {useCallback, useEffect} from 'react';
import {BackHandler, View} from 'react-native';

import {updateEditorStateAtom} from '@/atoms/lotEditorAtoms';
import {FieldError} from '@/components/FieldError';
import {
  type CourseEntry,
  type CourseTarget,
  type EntryInput,
  getTargetCourse,
  listAngleReadings,
  parseCourseEntry,
  pressKeys,
} from '@/domain/lot/editing';
import {useOpenLot} from '@/hooks/useOpenLot';
import {mergeClasses} from '@/utils/mergeClasses';

import {hasPendingChangesAtom, pendingCourseAtom} from '../../atoms';
import type {CourseActions} from '../../useCourseActions';
import {useEditorSize} from '../../useEditorSize';
import {DigitKeys} from './DigitKeys';
import {DirectionKeys} from './DirectionKeys';
import {EntryFields} from './EntryFields';
import {EntryStatus} from './EntryStatus';
import {HardwareKeyInput} from './HardwareKeyInput';
import {KeypadHeader} from './KeypadHeader';
import {SubmitButtons} from './SubmitButtons';

interface CourseKeypadProps {
  target: CourseTarget;
  actions: CourseActions;
  /** The entry of the latest failed submit. */
  rejectedEntry: CourseEntry | null;
  onOpenMenu: (target: CourseTarget) => void;
}

export function CourseKeypad({
  target,
  actions,
  rejectedEntry,
  onOpenMenu,
}: CourseKeypadProps) {
  const {lot} = useOpenLot();
  const pendingCourse = useAtomValue(pendingCourseAtom);
  const hasPendingChanges = useAtomValue(hasPendingChangesAtom);
  const updateState = useSetAtom(updateEditorStateAtom);
  const {isShort: isCompact} = useEditorSize();
  const isBlank = !hasPendingChanges && !getTargetCourse(lot, target);

  const handleKey = useCallback(
    (...keys: EntryInput[]) => updateState(state => pressKeys(state, keys)),
    [updateState],
  );
  // Next on a blank new course ends the entry, like a second Enter at the end of a list.
  const handleNext = useCallback(
    () =>
      isBlank && target.kind === 'new'
        ? actions.finishEntry()
        : actions.editNextCourse(target),
    [actions, isBlank, target],
  );

  // An incomplete course cannot be committed, so Back then leaves the editor and it stays in the draft.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => actions.finishEntry() !== null,
    );
    return () => subscription.remove();
  }, [actions]);

  if (!pendingCourse) {
    return null;
  }
  const {entry} = pendingCourse;
  const result = parseCourseEntry(entry);
  const visibleError =
    'error' in result && (!result.isIncomplete || entry === rejectedEntry)
      ? result
      : null;
  const angleReadings = visibleError ? listAngleReadings(entry) : [];
  const submitButtons = (
    <SubmitButtons
      isCompact={isCompact}
      canSkipTieLine={isBlank && target.kind === 'tieLine'}
      onDone={actions.finishEntry}
      onNext={handleNext}
    />
  );

  return (
    <View
      testID="course-keypad"
      className={mergeClasses(
        'border-t border-border bg-surface',
        isCompact ? 'gap-0.5 px-2 py-1' : 'gap-1.5 px-5 py-3',
      )}>
      <HardwareKeyInput onInput={handleKey} onEnter={handleNext} />
      <KeypadHeader
        target={target}
        notation={entry.mode.notation}
        isCompact={isCompact}
        onKey={handleKey}
        onOpenMenu={onOpenMenu}
        onDiscard={actions.discardEntry}
      />
      <EntryFields
        entry={entry}
        invalidPart={visibleError?.part}
        onKey={handleKey}
      />
      {visibleError ? (
        <FieldError message={visibleError.error} />
      ) : (
        <EntryStatus pendingCourse={pendingCourse} />
      )}
      <View
        className={mergeClasses(
          '-mx-[3px] flex-row',
          isCompact ? 'h-48' : 'h-60',
        )}>
        <DirectionKeys
          mode={entry.mode}
          letters={entry.northSouth + entry.eastWest}
          angleReadings={angleReadings.length > 0 ? angleReadings : null}
          isCompact={isCompact}
          onKey={handleKey}
        />
        <DigitKeys onKey={handleKey} />
        {isCompact && submitButtons}
      </View>
      {!isCompact && submitButtons}
    </View>
  );
}
