import {
  commitLot,
  createEditorState,
  openKeypad,
  pressKeys,
  undoEdit,
} from '@/domain/lot/editing';

import {createTagaytayLot} from '../../dev/testing/lotFixtures';
import {openTestConnection} from '../../dev/testing/memoryDatabase';
import type {Connection} from './connection';
import {createLotDraftWriter, listLotDrafts} from './lotDraftRepository';

const initialState = createEditorState(createTagaytayLot());
const openState = openKeypad(initialState, {kind: 'new', index: 5});
const firstKeyState = pressKeys(openState, [
  {kind: 'quadrant', quadrant: 'NE'},
]);
const secondKeyState = pressKeys(firstKeyState, [{kind: 'digit', digit: '7'}]);

let connection: Connection;
let errors: unknown[];
let writeDraft: ReturnType<typeof createLotDraftWriter>;

beforeEach(async () => {
  connection = await openTestConnection();
  errors = [];
  writeDraft = createLotDraftWriter(connection, error => errors.push(error));
});

describe('createLotDraftWriter', () => {
  it('stores nothing for an open keypad without changes', async () => {
    await writeDraft(openState);
    expect(await listLotDrafts(connection)).toEqual([]);
  });

  it('stores each key of an incomplete course', async () => {
    await Promise.all([writeDraft(firstKeyState), writeDraft(secondKeyState)]);
    expect(await listLotDrafts(connection)).toMatchObject([
      {lot: initialState.lot, pendingCourse: secondKeyState.pendingCourse},
    ]);
  });

  it('deletes the draft when every edit is undone', async () => {
    const editedState = commitLot(initialState, {
      ...initialState.lot,
      name: 'Edited',
    });
    await writeDraft(editedState);
    await writeDraft(undoEdit(editedState));
    expect(await listLotDrafts(connection)).toEqual([]);
  });

  it('reports consecutive failures once', async () => {
    await connection.execute('PRAGMA query_only = 1');
    await writeDraft(firstKeyState);
    await writeDraft(secondKeyState);
    expect(errors).toHaveLength(1);
  });

  it('stores the whole draft after a failed write', async () => {
    await connection.execute('PRAGMA query_only = 1');
    await writeDraft(firstKeyState);
    await connection.execute('PRAGMA query_only = 0');
    await writeDraft(secondKeyState);
    expect(await listLotDrafts(connection)).toHaveLength(1);
  });
});
