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
  /\b(?:tie ?point|reference (?:point|monument)|point of reference)(?: \(TP\))?[ \t]{0,30}[:,;=\t]\s{0,30}("?(?!not set|none|[ns]\W{0,3}\d)[a-z][^\n]{0,300})/i;
/** The name must hold a number, which rules out "the tie point is unknown". */
const TIE_POINT_SENTENCE =
  /\btie ?point(?: \(TP\))? is ((?!not\b|[ns]\W{0,3}\d)[a-z][^\n;\d]{0,40}\d[^\n;]{0,300}?)(?= with |[\n;]|$)/i;
/** Words that follow the name of a monument. */
const NAME_END =
  /;|\b(?:thence|to (?:corner|cor|point|pt)\b|(?:with|on|at) a (?:bearing|distance)|(?:it|same) being|and (?:from said|running|proceeding)|all (?:points|corners)|bearings\W{1,3}(?:true|grid|magnetic)|more or less|tie ?line|lot (?:corners|descriptions?)|lines? bearing|bounded|beginning at|containing|area\s?:)|[\n\t]\W{0,9}(?:lines?|bearings?|corners?|sta(?:tions?)?|from|course)\s{0,30}(?:[,:\t\n]|bearing|dist|to\b)/i;
const BEARS_SUBJECT = /\b(?:which|whence)\b([^;]*)(?=bears)/i;
const ORIGIN = /\bfrom\b([^;]*)$/i;
const OPENING_ORIGIN = /\. (?:From|Tied to)\b([^;\t\n]*)$/;
const PROSE_ORIGIN = /(?:\bFrom|\bFROM|:\W{1,9}from)\b([^;]*)$/;
const LAST_ROW =
  /(?:^|\n)(?:[^\n]*(?:tie ?line|follows:))?(?:\W*from)?([^\n]*)$/i;
const ROW_LABEL =
  /\b(?:tp\b|tie)|(?<=\d\D{0,40})(?:[-,\t]|\bto)\s*1\W*$|\bcorner 1\b/i;

function readName(
  {start, end}: TextSpan,
  text: DescriptionText,
): string | null {
  const span = {start, end: Math.min(end, start + MAX_LENGTH)};
  span.end = findMatch(NAME_END, span, text)?.span.start ?? span.end;
  span.end =
    findMatch(/\b(?:and|being|is|to|go|run|proceed)\W{0,9}$/i, span, text)?.span
      .start ?? span.end;
  const name = getExcerpt(span, text);
  return name && /[a-z]/i.test(name) && !/^(?:the )?tie point$/i.test(name)
    ? name
    : null;
}

/** Reads the monument after "Tie point:" or "tie point is" in `spans`, or else in `fallbackSpan`. */
export function readLabelledPointText(
  spans: readonly TextSpan[],
  text: DescriptionText,
  fallbackSpan?: TextSpan,
): {excerpt: string; span: TextSpan} | null {
  const span =
    (
      findMatchInSpans(TIE_POINT_ROW, spans, text) ??
      findMatchInSpans(TIE_POINT_SENTENCE, spans, text)
    )?.valueSpan ?? fallbackSpan;
  const excerpt = span && readName(span, text);
  return excerpt ? {excerpt, span} : null;
}

/** Reads the monument in the table row that `lookback` ends in: "BLLM 1 to corner 1". */
function readRowName(
  {destination}: Clause,
  lookback: TextSpan,
  text: DescriptionText,
): string | null {
  const row = findMatch(LAST_ROW, lookback, text)?.valueSpan;
  // A row that fills the whole lookback is prose.
  if (!row || row.end - row.start === MAX_LENGTH) {
    return null;
  }
  const labelStart = findMatch(ROW_LABEL, row, text)?.span.start ?? row.end;
  return readName(
    {...row, end: Math.min(labelStart, destination?.first.start ?? row.end)},
    text,
  );
}

/** Reads a monument named before its line: "Beginning at BLLM 1; thence", "from which BLLM 1 bears". */
function readLeadingName(
  clause: Clause,
  sectionStart: number,
  text: DescriptionText,
): string | null {
  const {beginning, tie, thence, label, bearing, destination, first} = clause;
  if (
    beginning &&
    (tie ? destination && tie.first.kind === 'being' : thence || destination)
  ) {
    return readName({start: beginning.last.end, end: first.start}, text);
  }
  const end = (bearing ?? clause).first.start;
  const lookback = {start: Math.max(sectionStart, end - MAX_LENGTH), end};
  if (tie?.first.kind === 'bears') {
    const subject = findMatch(BEARS_SUBJECT, lookback, text);
    return subject && readName(subject.valueSpan, text);
  }
  const hasBeing = tie?.first.kind === 'being';
  const origin = thence
    ? findMatch(ORIGIN, {...lookback, end: first.start}, text)
    : findMatch(
        hasBeing && !beginning ? PROSE_ORIGIN : OPENING_ORIGIN,
        lookback,
        text,
      );
  if (origin) {
    return readName(origin.valueSpan, text);
  }
  const isProse = (beginning && !label) || hasBeing;
  return isProse ? null : readRowName(clause, lookback, text);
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
