import seedrandom from 'seedrandom';

import {
  type Course,
  classifyCandidates,
  classifyClosure,
  computeClosure,
  findBlunderCandidates,
} from '@/domain/lot';

import {PLANTED_KINDS, plantError} from '../../dev/testing/plantError';
import type {CorpusEntry} from './readCorpus';
import {type Score, computeScore} from './score';

const TRIALS_PER_LOT_AND_KIND = 5;

interface LotCase {
  id: string;
  courses: Course[];
  declaredArea: number | null;
}

interface ErrorCase extends LotCase {
  courseIndex: number;
}

function isOpen({courses}: {courses: Course[]}): boolean {
  return classifyClosure(courses, computeClosure(courses)) === 'doesNotClose';
}

function hasLikelyChange({courses, declaredArea}: LotCase): boolean {
  return (
    classifyCandidates(findBlunderCandidates(courses, declaredArea)) ===
    'likely'
  );
}

function findRankFailure(
  {courses, declaredArea, courseIndex}: ErrorCase,
  maxRank: number,
): string | null {
  const indexes = findBlunderCandidates(courses, declaredArea).map(
    candidate => candidate.courseIndex,
  );
  return indexes.slice(0, maxRank).includes(courseIndex)
    ? null
    : `expected course index ${courseIndex}, received [${indexes.join(', ')}]`;
}

/** Plants each kind of error in each lot, and keeps the cases that fail closure. */
function plantErrors(lots: readonly LotCase[]): ErrorCase[] {
  const random = seedrandom('planted errors');
  return lots.flatMap(lot =>
    PLANTED_KINDS.flatMap(kind =>
      Array.from({length: TRIALS_PER_LOT_AND_KIND}, () => ({
        ...lot,
        ...plantError(lot.courses, kind, random),
        id: `${lot.id} (${kind})`,
      })).filter(isOpen),
    ),
  );
}

/** Plants an error in each half of a lot, and keeps the cases where each alone fails closure. */
function plantErrorPairs(lots: readonly LotCase[]): LotCase[] {
  const random = seedrandom('planted error pairs');
  return lots.flatMap(lot => {
    const head = lot.courses.slice(0, lot.courses.length / 2);
    const tail = lot.courses.slice(head.length);
    return PLANTED_KINDS.flatMap(kind => {
      const wrongHead = plantError(head, kind, random).courses;
      const wrongTail = plantError(tail, 'distanceDigit', random).courses;
      const courses = [...wrongHead, ...wrongTail];
      const variants = [
        courses,
        [...wrongHead, ...tail],
        [...head, ...wrongTail],
      ];
      return variants.every(variant => isOpen({courses: variant}))
        ? {...lot, id: `${lot.id} (${kind})`, courses}
        : [];
    });
  });
}

export function evaluateBlunders(entries: readonly CorpusEntry[]): Score[] {
  const soundLots = entries
    .filter(entry => entry.tags.includes('verified'))
    .map(({id, expected}) => ({id, ...expected}));
  const plantedErrors = plantErrors(soundLots);
  const realErrors = entries.flatMap(({id, expected, blunder}) =>
    blunder?.edit
      ? {id, ...expected, courseIndex: blunder.edit.courseIndex}
      : [],
  );

  return [
    computeScore(
      'Real errors: right course in the top three',
      realErrors,
      errorCase => findRankFailure(errorCase, 3),
      15 / 17,
    ),
    computeScore('Real errors: right course first', realErrors, errorCase =>
      findRankFailure(errorCase, 1),
    ),
    computeScore(
      'Planted errors: right course first',
      plantedErrors,
      errorCase => findRankFailure(errorCase, 1),
      0.9,
    ),
    computeScore(
      'Planted errors without the declared area: right course first',
      plantedErrors.map(errorCase => ({...errorCase, declaredArea: null})),
      errorCase => findRankFailure(errorCase, 1),
    ),
    computeScore(
      'Planted errors that are called likely: right course first',
      plantedErrors.filter(hasLikelyChange),
      errorCase => findRankFailure(errorCase, 1),
    ),
    computeScore(
      'Two planted errors: no single change is called likely',
      plantErrorPairs(soundLots),
      lot => (hasLikelyChange(lot) ? 'one change is called likely' : null),
    ),
    computeScore(
      'Sound lots: nothing proposed',
      soundLots,
      ({courses, declaredArea}) =>
        findBlunderCandidates(courses, declaredArea).length > 0
          ? 'a change is proposed'
          : null,
      1,
    ),
  ];
}
