import dayjs from 'dayjs';

import type {StoredLotDraft} from '@/database/lotDraftRepository';
import type {SavedLot} from '@/database/lotRepository';
import {type Lot, formatTiePointName} from '@/domain/lot';
import {formatDate} from '@/utils/formatDate';

export interface LotEntry {
  /** The saved lot if there is one, otherwise the draft. */
  lot: Lot;
  /** ISO 8601 timestamp of `lot`. */
  updatedAt: string;
  isSaved: boolean;
  hasDraft: boolean;
}

/** Returns one entry per lot, those with a draft first, each group in its given order. */
export function mergeLotEntries(
  savedLots: SavedLot[],
  drafts: StoredLotDraft[],
): LotEntry[] {
  const savedEntries = new Map(
    savedLots.map(({lot, updatedAt}) => [
      lot.id,
      {lot, updatedAt, isSaved: true, hasDraft: false},
    ]),
  );
  const draftEntries = drafts.map(({lot, updatedAt}) => ({
    lot,
    updatedAt,
    isSaved: false,
    ...savedEntries.get(lot.id),
    hasDraft: true,
  }));
  drafts.forEach(({lot}) => savedEntries.delete(lot.id));
  return [...draftEntries, ...savedEntries.values()];
}

/** `Today`, `Yesterday`, `5 Jan`, or `18 Dec 2026` in another year. */
export function formatModifiedDate(timestamp: string, now = dayjs()): string {
  const date = dayjs(timestamp);
  if (date.isSame(now, 'day')) {
    return 'Today';
  }
  if (date.isSame(now.subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return date.isSame(now, 'year')
    ? date.format('D MMM')
    : formatDate(timestamp);
}

/** `BLLM 5, CAD-355, Tagaytay · Today` */
export function formatEntryCaption({lot, updatedAt}: LotEntry): string {
  const tiePointName = lot.tiePoint
    ? formatTiePointName(lot.tiePoint)
    : 'No tie point';
  return `${tiePointName} · ${formatModifiedDate(updatedAt)}`;
}
