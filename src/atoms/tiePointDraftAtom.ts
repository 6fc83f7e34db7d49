import {z} from 'zod';

import {tiePointEntrySchema} from '@/domain/lot/tiePointEntry';

import {createPersistedAtom} from './createPersistedAtom';

/** The tie point that was last being typed, so that it survives Back and a restart. */
export const tiePointDraftAtom = createPersistedAtom(
  'lots.tiePointDraft',
  z.object({lotId: z.string(), entry: tiePointEntrySchema}).nullable(),
  null,
);
