import type {DistancePhrase, MarkerPhrase, Phrase} from '../phrases/phrase';
import type {Clause} from './clause';
import {continuesClause} from './continuesClause';

/** Characters of other text that may lie between two phrases of a clause. */
const MAX_GAP_LENGTH = 300;

function hasLeadingDistance({bearing, distance}: Clause): boolean {
  return !!bearing && !!distance && distance.first.start < bearing.first.start;
}

/** Recognises "a distance of 20 m" and "20 m to point 3". */
function isCourseLength({
  first: {previous},
  last: {next},
}: DistancePhrase): boolean {
  return (
    (previous.kind === 'of' ? previous.previous : previous).kind ===
      'distance' || next.kind === 'to'
  );
}

/** The first length in a clause is its distance, unless it is mentioned in passing or may be a footnote number. */
function replacesDistance(
  {bearing, distance}: Clause,
  later: DistancePhrase,
): boolean {
  return (
    !!distance &&
    ((bearing?.last.next !== distance.first &&
      !isCourseLength(distance) &&
      isCourseLength(later)) ||
      (later.hasUnit && !distance.hasUnit && distance.last.kind === 'integer'))
  );
}

function addPhrase(clause: Clause, phrase: Phrase): void {
  switch (phrase.kind) {
    case 'label':
      clause.label = phrase;
      break;
    case 'bearing':
      clause.bearing = phrase;
      break;
    case 'distance':
      // A number before the bearing is the distance only if none follows the bearing.
      if (clause.bearing && clause.distance && !hasLeadingDistance(clause)) {
        const isPreferred = replacesDistance(clause, phrase);
        clause.extraDistance = isPreferred ? clause.distance : phrase;
        if (!isPreferred) {
          return;
        }
      }
      clause.distance = phrase;
      break;
    case 'destination':
      clause.destination = clause.destination
        ? {...clause.destination, last: phrase.last, isBeginning: true}
        : phrase;
      break;
    case 'tie':
    case 'thence':
    case 'from':
      clause[phrase.kind] = phrase;
      break;
    default:
      return;
  }
  clause.last = phrase.last;
}

/** Groups consecutive phrases of the normalized `text` into one clause per line of the survey. */
export function groupClauses(
  phrases: readonly Phrase[],
  text: string,
): Clause[] {
  const clauses: Clause[] = [];
  let clause: Clause | undefined;
  let beginning: MarkerPhrase | undefined;

  for (const phrase of phrases) {
    if (phrase.kind === 'beginning' || phrase.kind === 'containing') {
      beginning = phrase.kind === 'beginning' ? phrase : beginning;
      clause = undefined;
      continue;
    }
    const {first, last} = phrase;
    if (
      clause &&
      first.start - clause.last.end <= MAX_GAP_LENGTH &&
      continuesClause(clause, phrase, text.slice(clause.last.end, first.start))
    ) {
      addPhrase(clause, phrase);
    } else if (phrase.kind !== 'from') {
      clause = {first, last, beginning};
      beginning = undefined;
      addPhrase(clause, phrase);
      clauses.push(clause);
    }
  }
  return clauses;
}
