import {z} from 'zod';

import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {
  INITIAL_REVIEW_STATE,
  reviewStateSchema,
} from '@/domain/lot/titleReview';

// Both survive Back and a restart, until the lot is accepted. They are not tied
// to a lot ID, because a new lot that is still empty is not stored.
export const titleTextAtom = createPersistedAtom(
  'lots.titleText',
  z.string(),
  '',
);

export const reviewStateAtom = createPersistedAtom(
  'lots.titleReview',
  reviewStateSchema,
  INITIAL_REVIEW_STATE,
);
