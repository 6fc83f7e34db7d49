import type {Clause} from '../assemble/clause';
import type {TextSpan} from '../types';
import {
  type DescriptionText,
  findMatch,
  findMatchInSpans,
  getExcerpt,
} from './excerpts';

const MAX_LENGTH = 400;
const TIE_POINT_ROW =
  /\b(?:tie ?point|reference (?:point|monument)|point of reference)[ \t]{0,30}[:,;=\t]\s{0,30}("?(?!not set|none|[ns]\W{0,3}\d)[a-z][^\n]{0,300})/i;
/** Words that follow the name of a monument. */
const NAME_END =
  /;|\b(?:thence|to (?:corner|cor|point|pt)\b|and from said|more or less|tie ?line|lot (?:corners|descriptions?)|lines? bearing|bounded|containing|area\s?:)|[\n\t]\W{0,9}(?:lines?|bearings?|corners?|sta(?:tions?)?|from|course)\s{0,30}(?:[,:\t\n]|bearing|dist|to\b)/i;

function readName(
  {start, end}: TextSpan,
  text: DescriptionText,
): string | null {
  const span = {start, end: Math.min(end, start + MAX_LENGTH)};
  span.end = findMatch(NAME_END, span, text)?.span.start ?? span.end;
  span.end =
    findMatch(/\b(?:and|being|is|to)\W{0,9}$/i, span, text)?.span.start ??
    span.end;
  const name = getExcerpt(span, text);
  return name && /[a-z]/i.test(name) && !/^(?:the )?tie point$/i.test(name)
    ? name
    : null;
}

/** Reads the monument in a "Tie point:" row of `spans`, or else in `fallbackSpan`. */
export function readLabelledPointText(
  spans: readonly TextSpan[],
  text: DescriptionText,
  fallbackSpan?: TextSpan,
): {excerpt: string; span: TextSpan} | null {
  const span =
    findMatchInSpans(TIE_POINT_ROW, spans, text)?.valueSpan ?? fallbackSpan;
  const excerpt = span && readName(span, text);
  return excerpt ? {excerpt, span} : null;
}

/** Reads a monument named before its line: "Beginning at BLLM 1; thence", "from which BLLM 1 bears", "BLLM 1 to corner 1". */
function readLeadingName(
  clause: Clause,
  sectionStart: number,
  text: DescriptionText,
) {
  const {beginning, tie, thence, bearing, first} = clause;
  if (beginning && (thence || clause.destination) && !tie) {
    return readName({start: beginning.last.end, end: first.start}, text);
  }
  const end = bearing?.first.start ?? first.start;
  const lookback = {start: Math.max(sectionStart, end - MAX_LENGTH), end};
  const origin =
    thence &&
    findMatch(/\bfrom\b([^;]*)$/i, {...lookback, end: first.start}, text);
  if (origin) {
    return readName(origin.valueSpan, text);
  }
  if (tie?.first.kind === 'bears') {
    const match = findMatch(
      /\b(?:which|whence)\b([^;]*)(?=bears)/i,
      lookback,
      text,
    );
    return match && readName(match.valueSpan, text);
  }
  const row = findMatch(
    /(?:^|\n)(?:[^\n]*tie ?line)?(?:\W*from)?([^\n]*)$/i,
    lookback,
    text,
  );
  const isTruncated = row?.valueSpan.start === end - MAX_LENGTH;
  if (
    (beginning && !clause.label) ||
    !row ||
    isTruncated ||
    tie?.first.kind === 'being'
  ) {
    return null;
  }
  const label = findMatch(
    /\b(?:tp\b|tie)|(?<=\d\D{0,40})(?:[-,\t]|\bto)\s*1\W*$|\bcorner 1\b/i,
    row.valueSpan,
    text,
  );
  return readName(
    {
      ...row.valueSpan,
      end: Math.min(
        label?.span.start ?? end,
        clause.destination?.first.start ?? end,
      ),
    },
    text,
  );
}

/** Reads the monument of a tie `clause`. `followingSpan` is the text between it and the next clause. */
export function readPointText(
  clause: Clause,
  followingSpan: TextSpan,
  sectionSpan: TextSpan,
  text: DescriptionText,
): string | null {
  if (clause.from) {
    const name = readName(followingSpan, text);
    return name ?? readLabelledPointText([sectionSpan], text)?.excerpt ?? null;
  }
  const surroundingSpans = [
    {...sectionSpan, end: (clause.bearing ?? clause).first.start},
    {...sectionSpan, start: clause.last.end},
  ];
  // Numbers after the distance are further columns, and words on the next course's row are its label.
  const trailingName = clause.destination?.isBeginning
    ? null
    : findMatch(
        /^(?:[^\w\n]*|\W*(?=\w[^\n]*\n))(?:of\b)?( ?(?:the |an? |[A-Z])[^\n]*)/,
        followingSpan,
        text,
      );
  return (
    readLabelledPointText(surroundingSpans, text)?.excerpt ??
    readLeadingName(clause, sectionSpan.start, text) ??
    (trailingName && readName(trailingName.valueSpan, text))
  );
}
