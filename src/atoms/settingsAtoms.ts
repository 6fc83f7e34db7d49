import {z} from 'zod';

import type {AngleFormat} from '@/domain/geodesy';

import {createPersistedAtom} from './createPersistedAtom';

export const angleFormatAtom = createPersistedAtom<AngleFormat>(
  'settings.angleFormat',
  z.enum(['decimal', 'dms']),
  'dms',
);

/** Decimal places of coordinates in metres, on screen only. */
export const decimalsAtom = createPersistedAtom(
  'settings.decimals',
  z.int().min(0).max(4),
  3,
);

/** ISO 8601 timestamp. */
export const lastUpdateCheckAtom = createPersistedAtom(
  'settings.lastUpdateCheck',
  z.iso.datetime().nullable(),
  null,
);
