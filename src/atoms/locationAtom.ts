import {atom} from 'jotai';

import type {LocationOutcome} from '@/services/acquireLocationFix';

interface LocationState extends LocationOutcome {
  isLocating: boolean;
}

/** The outcome of the latest request, shared by every screen. It is never stored. */
export const locationAtom = atom<LocationState>({
  fix: null,
  problem: null,
  isLocating: false,
});
