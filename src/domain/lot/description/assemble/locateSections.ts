import type {Token} from '../tokenize/token';
import type {TextSpan} from '../types';
import type {LotClauses} from './clause';

/** A lot's clauses and the part of the text that describes it. */
export interface LotSection extends LotClauses {
  span: TextSpan;
  /** From the first clause to the last boundary clause. */
  courseSpan: TextSpan;
  /** The text before and after the boundary courses. */
  noteSpans: TextSpan[];
  /** The first token of the first clause. */
  anchor: Token;
}

/** Openings of a lot's description, most reliable first. */
const SECTION_OPENINGS = [
  /\n[^\w\n]{0,9}(?:lot|parcel) [^\n]{1,60}\n|\b(?:a |that )?(?:certain )?parcel of\b|\btechnical description/i,
  /(?:\n|\. )[^\w\n]{0,9}(?:Lot|LOT|Parcel|PARCEL)\b/,
  /\bbeg(?:inning|\.) at\b|\btie point\b/i,
];

/** A further parcel after the last lot has no courses, but may have its own area. */
const NOTES_END = /[\n.]\W{0,9}A (?:parcel of|PARCEL OF)\b|$/;

/** Returns the offset in `gap`, the text between two lots' courses, at which the second lot starts. */
function findSectionStart(gap: string): number {
  return (
    SECTION_OPENINGS.map(pattern => gap.search(pattern)).find(
      index => index >= 0,
    ) ?? gap.length
  );
}

/** Divides the normalized `text` among `lots`, so that each gets its own name, area and notes. */
export function locateSections(
  lots: readonly LotClauses[],
  text: string,
): LotSection[] {
  const sections: Omit<LotSection, 'noteSpans'>[] = [];
  for (const lot of lots) {
    const clauses = [...lot.ties, ...lot.boundary];
    const [firstClause] = clauses;
    const lastClause = clauses[clauses.length - 1];
    if (!firstClause || !lastClause) {
      continue;
    }
    const courseSpan = {
      start: Math.min(
        firstClause.first.start,
        lot.boundary[0]?.first.start ?? Infinity,
      ),
      end: lastClause.last.end,
    };
    const span = {start: 0, end: text.length};
    const previous = sections[sections.length - 1];
    if (previous) {
      const gapStart = previous.courseSpan.end;
      span.start =
        gapStart + findSectionStart(text.slice(gapStart, courseSpan.start));
      previous.span.end = span.start;
    }
    sections.push({...lot, span, courseSpan, anchor: firstClause.first});
  }
  const lastSection = sections[sections.length - 1];
  if (lastSection) {
    const notesStart = lastSection.courseSpan.end;
    lastSection.span.end =
      notesStart + text.slice(notesStart).search(NOTES_END);
  }
  return sections.map(section => {
    const {span, courseSpan, boundary} = section;
    const boundaryStart = boundary[0]?.first.start ?? courseSpan.end;
    return {
      ...section,
      noteSpans: [
        {...span, end: boundaryStart},
        {...span, start: courseSpan.end},
      ],
    };
  });
}
