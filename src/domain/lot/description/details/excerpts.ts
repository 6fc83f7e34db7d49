import type {TextSpan} from '../types';

/** Two texts of equal length: patterns match `normalized`, and the user sees `source`. */
export interface DescriptionText {
  source: string;
  normalized: string;
}

interface TextMatch {
  span: TextSpan;
  /** The first capture group, which must end the match; or the whole match. */
  valueSpan: TextSpan;
  value: string;
}

/** Finds the first match of the non-global `pattern` inside `span`. */
export function findMatch(
  pattern: RegExp,
  span: TextSpan,
  {normalized}: DescriptionText,
): TextMatch | null {
  const match = pattern.exec(normalized.slice(span.start, span.end));
  if (!match) {
    return null;
  }
  const start = span.start + match.index;
  const end = start + match[0].length;
  const value = match[1] ?? match[0];
  return {
    span: {start, end},
    valueSpan: {start: end - value.length, end},
    value,
  };
}

export function findMatchInSpans(
  pattern: RegExp,
  spans: readonly TextSpan[],
  text: DescriptionText,
): TextMatch | null {
  return (
    spans.map(span => findMatch(pattern, span, text)).find(Boolean) ?? null
  );
}

/** Puts source text on one line, without table borders or quotation markers. */
export function collapseLayout(text: string): string {
  return text
    .replace(/(?:[\s|]|-{3,}|(?<!\S)>)+/g, ' ')
    .replace(/[\u0091\u0092]/g, '’');
}

/** Returns the source words in `span` without the punctuation around them, or null if there are none. */
export function getExcerpt(
  {start, end}: TextSpan,
  {source}: DescriptionText,
): string | null {
  const excerpt = collapseLayout(source.slice(start, end))
    .replace(/^[\s,;:.=)—–-]+|[\s,;:.=(…—–-]+$/g, '')
    // A CSV cell: quoted as a whole, with its inner quotes doubled.
    .replace(/^"((?:[^"]|"")*)"$/, (_, cell: string) =>
      cell.replace(/""/g, '"'),
    );
  return /[a-z\d]/i.test(excerpt) ? excerpt.normalize('NFC') : null;
}
