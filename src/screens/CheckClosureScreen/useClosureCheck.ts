import {useDeferredValue, useMemo, useState} from 'react';

import {
  type BlunderCandidate,
  applyCorrection,
  findBlunderCandidates,
  revertCorrection,
} from '@/domain/lot/blunder';
import {computeLot} from '@/domain/lot/traverse';
import type {Lot, LotComputation} from '@/domain/lot/types';
import {useOpenLot} from '@/hooks/useOpenLot';

export interface Proposal extends BlunderCandidate {
  /** The lot's results if this candidate were applied. */
  computation: LotComputation;
}

/** The compass rule would hide the gap that this screen explains. */
function computeUnadjustedLot(lot: Lot): LotComputation {
  return computeLot({...lot, isAdjusted: false});
}

function listProposals(lot: Lot): Proposal[] {
  if (lot.hasComputedClosingCourse) {
    return [];
  }
  return findBlunderCandidates(lot.courses, lot.declaredArea).map(
    candidate => ({
      ...candidate,
      computation: computeUnadjustedLot(applyCorrection(lot, candidate)),
    }),
  );
}

/** `proposals` is null while the search for the current lot is pending. */
export function useClosureCheck() {
  const {lot, editLot} = useOpenLot();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const computation = useMemo(() => computeUnadjustedLot(lot), [lot]);

  // Deferred, so that the screen draws before a large lot is searched.
  const searchedLot = useDeferredValue<Lot | null>(lot, null);
  const searchResult = useMemo(
    () => searchedLot && listProposals(searchedLot),
    [searchedLot],
  );
  const proposals = searchedLot === lot ? searchResult : null;

  return {
    lot,
    computation,
    proposals,
    selectedProposal: proposals?.[selectedIndex],
    selectProposal: setSelectedIndex,
    applyProposal: (proposal: Proposal) => {
      // A second tap before the next render must not apply the edit again.
      editLot(current =>
        current === lot ? applyCorrection(current, proposal) : current,
      );
      setSelectedIndex(0);
    },
    undoCorrection: (courseId: string) => {
      editLot(current => revertCorrection(current, courseId));
      setSelectedIndex(0);
    },
  };
}
