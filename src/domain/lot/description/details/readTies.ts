import type {LotSection} from '../assemble/locateSections';
import type {DescriptionWarning, ParsedTie, TextSpan} from '../types';
import {createTieLine} from './createTieLine';
import {type DescriptionText, findMatch, findMatchInSpans} from './excerpts';
import {readLabelledPointText, readPointText} from './readPointText';
import {readTieCoordinates} from './readTieCoordinates';

/** Titles have at most three ties. Each tie searches its section, so the limit keeps the time linear. */
export const MAX_TIE_COUNT = 5;
const TIE_LINE_MENTION =
  /(?<!\bno )\btie[ -]?line\b(?!\W{0,30}no(?:t|ne)\b)[^\n;]{0,120}/i;
const MONUMENT_MENTION =
  /\b(?:being|is|m|meters)\b[^;]{0,80}?\bfrom\s([^;]{1,120}?)(?=;|\bthence\b|$)/i;

/** Handles a lot without a tie clause, whose text may still mention a tie line or a monument. */
function readTieMention(
  {noteSpans, courseSpan, boundary}: LotSection,
  text: DescriptionText,
) {
  const beginningEnd = boundary[0]?.beginning?.last.end ?? courseSpan.start;
  const monument = findMatch(
    MONUMENT_MENTION,
    {start: beginningEnd, end: courseSpan.start},
    text,
  );
  const point = readLabelledPointText(noteSpans, text, monument?.valueSpan);
  const mentionSpan: TextSpan | undefined =
    findMatchInSpans(TIE_LINE_MENTION, noteSpans, text)?.span ??
    (monument ? {start: beginningEnd, end: monument.span.end} : point?.span);
  return {pointText: point?.excerpt ?? null, mentionSpan};
}

/** Reads each tie of a lot. The warnings are those of the first tie. */
export function readTies(
  section: LotSection,
  text: DescriptionText,
): {ties: ParsedTie[]; warnings: DescriptionWarning[]} {
  if (section.ties.length === 0) {
    const {pointText, mentionSpan} = readTieMention(section, text);
    const coordinates = readTieCoordinates(section, undefined, text);
    const warnings = coordinates.warnings;
    if (mentionSpan) {
      warnings.unshift({
        kind: 'unreadTieLine',
        message: 'The tie line is missing or could not be read',
        span: mentionSpan,
      });
    }
    const hasTie = pointText !== null || coordinates.value !== null;
    return {
      ties: hasTie
        ? [{line: null, pointText, coordinates: coordinates.value}]
        : [],
      warnings,
    };
  }

  const warnings: DescriptionWarning[] = [];
  const ties = section.ties.slice(0, MAX_TIE_COUNT).map((clause, index) => {
    const nextStart =
      (section.ties[index + 1] ?? section.boundary[0])?.first.start ?? 0;
    const followingSpan = {
      start: clause.from?.last.end ?? clause.last.end,
      end: nextStart > clause.last.end ? nextStart : section.span.end,
    };
    const line = createTieLine(clause, section, text.source);
    const coordinates = readTieCoordinates(
      section,
      {clause, followingSpan},
      text,
    );
    if (index === 0) {
      warnings.push(...line.warnings, ...coordinates.warnings);
    }
    return {
      line,
      pointText: readPointText(clause, followingSpan, section.span, text),
      coordinates: coordinates.value,
    };
  });
  return {ties, warnings};
}
