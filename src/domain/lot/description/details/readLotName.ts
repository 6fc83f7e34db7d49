import {MAX_LOT_NAME_LENGTH} from '../../traverse';
import type {LotSection} from '../assemble/locateSections';
import type {TextSpan} from '../types';
import {
  type DescriptionText,
  findMatch,
  findMatchInSpans,
  getExcerpt,
} from './excerpts';

const IDENTIFIER = String.raw`[\s.,:]{0,3}(?:no\b[\s.,:]{0,3})?"?(\d{1,6}[a-z]?(?:-[a-z\d]{1,4}){0,9}\b|[ivx]{2,4}\b|\b[a-z](?:-[a-z\d]{1,4}){0,9}\b)`;
const NAME_ROW = /\blot name[ \t]{0,30}[:,;\t]([^\n]{1,300})/i;
const LOT = new RegExp(String.raw`\blot${IDENTIFIER}`, 'i');
const PARCEL = new RegExp(String.raw`\bparcel${IDENTIFIER}`, 'i');
const BLOCK = new RegExp(String.raw`\b(?:block|blk)${IDENTIFIER}`, 'i');
const PLAN =
  /\b(?:psu|psd|pcs|pcn|csd|ccs|bsd|swo|pls|gss|msi|mr|cad|mcadm|cadm)[ .-]{1,3}\d{1,9}(?:-\d{1,9}){0,3}(?:-[a-z]\b)?/i;
const PORTION = /\bportion of\b/i;
/** Lots named after these words are neighbours or monuments. */
const NAME_END = /\bbounded\b|\bboundaries\s?:|\btie point\b/i;
const LOCATION =
  /\b(?:(?:situated|located) (?:in|at)(?: the)?|location\s?:)([^;]{1,160}?)(?=\b(?:bounded|boundaries|beginning|island of|containing|with)\b|[;(]|\n\s{0,9}\n|$)/i;

/** Reads a name such as `Lot 2, Block 18, Psd-1234` from the text before the courses. */
export function readLotName(
  {span, courseSpan}: LotSection,
  text: DescriptionText,
): string | null {
  const header = {start: span.start, end: courseSpan.start};
  const nameRow = findMatch(NAME_ROW, header, text);
  if (nameRow) {
    // CSV exports put an apostrophe before a name that a spreadsheet would run as a formula.
    const name = getExcerpt(nameRow.valueSpan, text)?.replace(
      /^'(?=[=+@-])/,
      '',
    );
    return name?.slice(0, MAX_LOT_NAME_LENGTH) ?? null;
  }

  header.end = findMatch(NAME_END, header, text)?.span.start ?? header.end;
  const lot = findMatch(LOT, header, text);
  const subject = lot ?? findMatch(PARCEL, header, text);
  const portion = findMatch(PORTION, header, text);
  const isPortion =
    !!portion && !!subject && portion.span.start < subject.span.start;
  // The block and plan after "being a portion of" belong to the parent lot.
  const nameSpan =
    portion && !isPortion ? {...header, end: portion.span.start} : header;
  const block = findMatch(BLOCK, nameSpan, text);
  const plan = findMatch(PLAN, nameSpan, text)?.value.replace(/- /, '-');
  const parts = [
    subject &&
      `${isPortion ? 'Portion of ' : ''}${lot ? 'Lot' : 'Parcel'} ${subject.value}`,
    subject && block && `Block ${block.value}`,
    // A cadastre covers a whole town, so it names no lot by itself.
    (subject || !/cad/i.test(plan ?? '')) && plan,
  ];
  return parts.filter(Boolean).join(', ').slice(0, MAX_LOT_NAME_LENGTH) || null;
}

export function readLocation(
  spans: readonly TextSpan[],
  text: DescriptionText,
): string | null {
  const match = findMatchInSpans(LOCATION, spans, text);
  return match && getExcerpt(match.valueSpan, text);
}
