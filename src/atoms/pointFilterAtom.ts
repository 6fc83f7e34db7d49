import {atom} from 'jotai';

import {EMPTY_POINT_FILTER} from '@/domain/search';

/** The search text and filters that the Map and Search tabs share. */
export const pointFilterAtom = atom(EMPTY_POINT_FILTER);
