import {atom} from 'jotai';
import {z} from 'zod';

import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {
  INITIAL_REVIEW_STATE,
  hasCorrections,
  reviewStateSchema,
} from '@/domain/lot/titleReview';

// These survive Back and a restart, until the lot is accepted. They are not tied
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

/** Text typed in the course sheet and not yet confirmed, by row key. */
export const courseDraftsAtom = createPersistedAtom(
  'lots.titleCourseDrafts',
  z.record(z.string(), z.object({bearing: z.string(), distance: z.string()})),
  {},
);

/** Text typed in the area sheet and not yet confirmed. */
export const areaDraftAtom = createPersistedAtom(
  'lots.titleAreaDraft',
  z.string().nullable(),
  null,
);

export const hasReviewEditsAtom = atom(
  get =>
    hasCorrections(get(reviewStateAtom)) ||
    Object.keys(get(courseDraftsAtom)).length > 0 ||
    get(areaDraftAtom) !== null,
);

export const resetReviewAtom = atom(
  null,
  (_get, set, lotIndex: number | null) => {
    set(reviewStateAtom, {...INITIAL_REVIEW_STATE, lotIndex});
    set(courseDraftsAtom, {});
    set(areaDraftAtom, null);
  },
);
