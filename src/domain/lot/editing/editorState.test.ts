import fc from 'fast-check';

import {
  RECTANGLE_COURSES,
  createTestCourse,
  createTestLot,
} from '../../../../dev/testing/lotFixtures';
import {MAX_COURSE_COUNT} from '../traverse';
import type {Lot} from '../types';
import {
  deleteCourse,
  moveCourse,
  reverseCourse,
  setCourse,
} from './courseEdits';
import {
  type EditorState,
  commitLot,
  createEditorState,
  hasUnsavedChanges,
  redoEdit,
  undoEdit,
} from './editorState';
import {
  closeKeypad,
  discardPendingCourse,
  openKeypad,
  pressKeys,
} from './keypadSession';

const lot = createTestLot(RECTANGLE_COURSES);
const initialState = createEditorState(lot);
const openState = openKeypad(initialState, {kind: 'new', index: 1});
const FIRST_COURSE = {kind: 'existing', index: 0} as const;

const typeText = (state: EditorState, text: string) =>
  pressKeys(state, [{kind: 'text', text}]);
const getBearings = ({courses}: Lot) =>
  courses.map(({bearingDeg}) => bearingDeg);

describe('course edits', () => {
  it.each([
    ['reverses', reverseCourse(lot, FIRST_COURSE), [180, 90, 180, 270]],
    ['deletes', deleteCourse(lot, FIRST_COURSE), [90, 180, 270]],
    ['moves', moveCourse(lot, 0, 2), [90, 180, 0, 270]],
    ['does not move out of range', moveCourse(lot, 0, -1), [0, 90, 180, 270]],
  ])('%s a course', (_description, editedLot, expectedBearings) => {
    expect(getBearings(editedLot)).toEqual(expectedBearings);
  });

  describe('of a corrected course', () => {
    const asWritten = {bearingDeg: 0, distance: 17.79};
    const correction = {kind: 'changed', asWritten} as const;
    const correctedLot = {
      ...lot,
      courses: [{...createTestCourse('N, 27.79'), correction}],
    };

    it('keep the value as written', () => {
      expect(reverseCourse(correctedLot, FIRST_COURSE).courses).toMatchObject([
        {correction},
      ]);
    });

    it('drop the correction when they restore that value', () => {
      expect(
        setCourse(correctedLot, FIRST_COURSE, asWritten).courses,
      ).toMatchObject([{correction: null}]);
    });
  });
});

describe('keypad session', () => {
  it('keeps the direction of a stored course when the azimuth origin changes', () => {
    const state = pressKeys(openKeypad(initialState, FIRST_COURSE), [
      {kind: 'notation', notation: 'azimuth'},
      {kind: 'azimuthOrigin', azimuthOrigin: 'south'},
    ]);
    expect(closeKeypad(state).lot).toBe(lot);
  });

  it('keeps every digit of a distance when only the bearing is retyped', () => {
    const state = openKeypad(
      createEditorState(createTestLot(['N, 20.1234'])),
      FIRST_COURSE,
    );
    expect(closeKeypad(typeText(state, 'n 45 e')).lot.courses).toMatchObject([
      {bearingDeg: 45, distance: 20.1234},
    ]);
  });

  it('inserts a complete course on close', () => {
    expect(
      getBearings(closeKeypad(typeText(openState, 'ne45009')).lot),
    ).toEqual([0, 45, 90, 180, 270]);
  });

  it('stays on an incomplete course', () => {
    const state = typeText(openState, 'ne45');
    expect(closeKeypad(state)).toBe(state);
    expect(openKeypad(state, FIRST_COURSE)).toBe(state);
  });

  it('stays on unreadable text typed over a stored course', () => {
    const state = typeText(openKeypad(initialState, FIRST_COURSE), 'e 45 n 9');
    expect(closeKeypad(state)).toBe(state);
  });

  it('records no edit for an unchanged course', () => {
    expect(closeKeypad(openKeypad(initialState, FIRST_COURSE))).toEqual(
      initialState,
    );
  });

  it('does not open a new course at the course limit', () => {
    const fullLot = createTestLot(
      Array.from({length: MAX_COURSE_COUNT}, () => 'N, 1'),
    );
    expect(
      openKeypad(createEditorState(fullLot), {kind: 'new', index: 0})
        .pendingCourse,
    ).toBeNull();
  });

  it('starts the next course in the same notation', () => {
    const state = closeKeypad(
      pressKeys(openState, [{kind: 'notation', notation: 'azimuth'}]),
    );
    expect(
      openKeypad(state, FIRST_COURSE).pendingCourse?.entry.mode.notation,
    ).toBe('azimuth');
  });
});

describe('undo and redo', () => {
  it.each([undoEdit, discardPendingCourse])(
    'redo restores an incomplete course after %p',
    dropChanges => {
      const state = typeText(openState, 'ne45');
      expect(hasUnsavedChanges(dropChanges(state))).toBe(false);
      expect(redoEdit(dropChanges(state))).toEqual(state);
    },
  );

  it('returns an open keypad to the undone course', () => {
    const state = openKeypad(typeText(openState, 'ne45009'), {
      kind: 'new',
      index: 2,
    });
    expect(undoEdit(state)).toMatchObject({
      lot,
      pendingCourse: openState.pendingCourse,
    });
  });

  it('merges consecutive edits that share a key', () => {
    const state = ['L', 'Lo', 'Lot'].reduce(
      (current, name) => commitLot(current, {...lot, name}, 'name'),
      initialState,
    );
    expect(undoEdit(state).lot).toBe(lot);
  });

  it('never redoes over typed text', () => {
    const state = typeText(undoEdit(typeText(openState, 'ne45')), 'sw');
    expect(redoEdit(state)).toBe(state);
  });

  it('reverses any sequence of edits', () => {
    const createEdits = (index: number) => [
      (current: Lot) => reverseCourse(current, {kind: 'existing', index}),
      (current: Lot) => deleteCourse(current, {kind: 'existing', index}),
      (current: Lot) => moveCourse(current, index, 0),
      (current: Lot) =>
        setCourse(
          current,
          {kind: 'new', index},
          {bearingDeg: index, distance: 1},
        ),
    ];
    fc.assert(
      fc.property(
        fc.array(
          fc.nat(4).chain(index => fc.constantFrom(...createEdits(index))),
        ),
        edits => {
          const edited = edits.reduce(
            (state, edit) => commitLot(state, edit(state.lot)),
            initialState,
          );
          const undone = edits.reduce(undoEdit, edited);
          expect(undone.lot).toBe(lot);
          expect(edits.reduce(redoEdit, undone).lot).toBe(edited.lot);
        },
      ),
      {seed: 4},
    );
  });
});
