import {checkUnusedBearings} from '../checks/checkUnusedBearings';
import {resolveAmbiguousBearings} from '../checks/resolveAmbiguousBearings';
import type {DescriptionText} from '../details/excerpts';
import {MAX_TIE_COUNT} from '../details/readTies';
import type {ParsedLot} from '../types';
import {assembleLot} from './assembleLot';
import type {Clause, LotClauses} from './clause';
import {joinLeadingDestinations} from './joinLeadingDestinations';
import {locateSections} from './locateSections';
import {orderInterleavedColumns} from './orderInterleavedColumns';
import {pairSeparatedColumns} from './pairSeparatedColumns';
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
  const {courses, references} = selectCourseClauses(
    pairSeparatedColumns(joinLeadingDestinations(clauses, text.normalized)),
  );
  const groups = splitLots(orderInterleavedColumns(courses), text.normalized);
  const sections = locateSections(
    groups
      .filter((lot, index) => !isRestatement(lot, groups[index - 1]))
      .map(lot =>
        resolveTieLine({
          ...lot,
          boundary: removeEmptyClauses(resolveAmbiguousBearings(lot.boundary)),
        }),
      ),
    text.normalized,
  );
  const lots = sections.map(section => assembleLot(section, text));

  const usedLists = groups.flatMap(({ties, tieLegs, boundary}) => [
    ties.slice(0, MAX_TIE_COUNT),
    tieLegs,
    boundary,
  ]);
  const warnings = checkUnusedBearings(clauses, [references, ...usedLists]);
  let lotIndex = 0;
  for (const warning of warnings) {
    while (
      warning.span.start >= (sections[lotIndex + 1]?.span.start ?? Infinity)
    ) {
      lotIndex++;
    }
    lots[lotIndex]?.warnings.push(warning);
  }
  return lots;
}
