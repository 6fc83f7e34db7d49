import dayjs from 'dayjs';

import {createTestLot} from '../../../dev/testing/lotFixtures';
import {formatModifiedDate, mergeLotEntries} from './lotEntries';

const updatedAt = '2027-01-05T08:00:00.000Z';

function createSavedLot(id: string) {
  return {
    lot: createTestLot([], {id, name: 'Saved'}),
    createdAt: updatedAt,
    updatedAt,
  };
}

function createDraft(id: string) {
  return {
    lot: createTestLot([], {id, name: 'Draft'}),
    pendingCourse: null,
    updatedAt,
  };
}

it('lists each lot once, as saved, with those that have a draft first', () => {
  expect(
    mergeLotEntries(
      ['unchanged', 'edited'].map(createSavedLot),
      ['new', 'edited'].map(createDraft),
    ),
  ).toMatchObject([
    {lot: {id: 'new', name: 'Draft'}, isSaved: false, hasDraft: true},
    {lot: {id: 'edited', name: 'Saved'}, isSaved: true, hasDraft: true},
    {lot: {id: 'unchanged'}, isSaved: true, hasDraft: false},
  ]);
});

it.each([
  ['2027-01-09T00:01', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-05T12:00', '5 Jan'],
  ['2026-12-18T12:00', '18 Dec 2026'],
])('formats the modification time %s as %s', (timestamp, expected) => {
  expect(formatModifiedDate(timestamp, dayjs('2027-01-09T10:00'))).toBe(
    expected,
  );
});
