import {useSetAtom} from 'jotai';
import {useMemo, useState} from 'react';

import {updateEditorStateAtom} from '@/atoms/lotEditorAtoms';
import {
  type CourseEntry,
  type CourseTarget,
  type EditorState,
  closeKeypad,
  commitLot,
  deleteCourse,
  discardPendingCourse,
  getNextTarget,
  moveCourse,
  openKeypad,
  reverseCourse,
} from '@/domain/lot/editing';
import {COURSE_LIMIT_MESSAGE} from '@/domain/lot/traverse';
import type {Lot} from '@/domain/lot/types';
import {useToast} from '@/hooks/useToast';

export type CourseActions = ReturnType<typeof useCourseActions>['actions'];

export function useCourseActions() {
  const updateState = useSetAtom(updateEditorStateAtom);
  const toast = useToast();
  const [selectedTarget, setSelectedTarget] = useState<CourseTarget | null>(
    null,
  );
  const [rejectedEntry, setRejectedEntry] = useState<CourseEntry | null>(null);

  const actions = useMemo(() => {
    /** Commits the keypad's course. Returns null, and shows the error, if it is invalid. */
    function finishEntry(): EditorState | null {
      const state = updateState(closeKeypad);
      setRejectedEntry(state.pendingCourse?.entry ?? null);
      return state.pendingCourse ? null : state;
    }

    function editCourse(target: CourseTarget) {
      if (!finishEntry()) {
        return;
      }
      if (updateState(state => openKeypad(state, target)).pendingCourse) {
        setSelectedTarget(target);
      } else {
        toast.showError(COURSE_LIMIT_MESSAGE);
      }
    }

    function applyEdit(
      update: (lot: Lot) => Lot,
      nextSelection: CourseTarget | null,
    ) {
      updateState(state => commitLot(state, update(state.lot)));
      setSelectedTarget(nextSelection);
    }

    return {
      finishEntry,
      editCourse,
      selectCourse: setSelectedTarget,
      /** Looks the course up after the commit, which may shift its index. */
      editCourseById(courseId: string) {
        const index = finishEntry()?.lot.courses.findIndex(
          ({id}) => id === courseId,
        );
        if (index !== undefined) {
          editCourse(index < 0 ? {kind: 'tieLine'} : {kind: 'existing', index});
        }
      },
      editNextCourse(target: CourseTarget) {
        const state = finishEntry();
        if (state) {
          editCourse(getNextTarget(state.lot, target));
        }
      },
      discardEntry() {
        updateState(discardPendingCourse);
      },
      reverseCourse(target: CourseTarget) {
        if (finishEntry()) {
          applyEdit(lot => reverseCourse(lot, target), target);
        }
      },
      deleteCourse(target: CourseTarget) {
        applyEdit(lot => deleteCourse(lot, target), null);
      },
      moveCourse(fromIndex: number, toIndex: number) {
        if (finishEntry()) {
          applyEdit(lot => moveCourse(lot, fromIndex, toIndex), {
            kind: 'existing',
            index: toIndex,
          });
        }
      },
    };
  }, [toast, updateState]);

  return {actions, selectedTarget, rejectedEntry};
}
