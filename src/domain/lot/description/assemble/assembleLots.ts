import {resolveAmbiguousBearings} from '../checks/resolveAmbiguousBearings';
import type {DescriptionText} from '../details/excerpts';
import type {ParsedLot} from '../types';
import {assembleLot} from './assembleLot';
import type {Clause, LotClauses} from './clause';
import {orderInterleavedColumns, pairSeparatedColumns} from './joinColumns';
import {locateSections} from './locateSections';
import {removeEmptyClauses} from './removeEmptyClauses';
import {resolveTieLine} from './resolveTieLine';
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
  clauses: readonly Clause[],
  text: DescriptionText,
): ParsedLot[] {
  const courseClauses = orderInterleavedColumns(
    selectCourseClauses(pairSeparatedColumns(clauses)),
  );
  const lots = splitLots(courseClauses, text.normalized)
    .filter((lot, index, allLots) => !isRestatement(lot, allLots[index - 1]))
    .map(lot =>
      resolveTieLine({
        ...lot,
        boundary: removeEmptyClauses(resolveAmbiguousBearings(lot.boundary)),
      }),
    );
  return locateSections(lots, text.normalized).map(section =>
    assembleLot(section, text),
  );
}
