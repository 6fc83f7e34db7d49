import type {DescriptionText} from '../details/excerpts';
import type {Phrase} from '../phrases/phrase';
import type {ParsedLot} from '../types';
import {assembleLot} from './assembleLot';
import type {Clause, LotClauses} from './clause';
import {groupClauses} from './groupClauses';
import {locateSections} from './locateSections';
import {selectCourseClauses} from './selectCourseClauses';
import {splitLots} from './splitLots';

function haveEqualValues(
  first: readonly Clause[],
  second: readonly Clause[],
): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({bearing, distance}, index) =>
        bearing?.value === second[index]?.bearing?.value &&
        distance?.value === second[index]?.distance?.value,
    )
  );
}

/** A lot computation states its courses twice: as a table and as prose. */
function isRestatement(
  lot: LotClauses,
  previous: LotClauses | undefined,
): boolean {
  const isTable = ({boundary}: LotClauses) => boundary[0]?.label !== undefined;
  return (
    previous !== undefined &&
    isTable(lot) !== isTable(previous) &&
    haveEqualValues(lot.ties, previous.ties) &&
    haveEqualValues(lot.boundary, previous.boundary)
  );
}

export function assembleLots(
  phrases: readonly Phrase[],
  text: DescriptionText,
): ParsedLot[] {
  const clauses = selectCourseClauses(groupClauses(phrases, text.normalized));
  const lots = splitLots(clauses, text.normalized).filter(
    (lot, index, allLots) => !isRestatement(lot, allLots[index - 1]),
  );
  return locateSections(lots, text.normalized).map(section =>
    assembleLot(section, text),
  );
}
