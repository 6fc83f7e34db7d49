import {type Replacement, applyReplacements} from './applyReplacements';

const MARKUP_REPLACEMENTS: readonly Replacement[] = [
  // UTF-8 that was decoded as Windows-1252.
  [/Â[°º]/g, '°', 'â'],
  [/â€[™˜²]/g, "'", 'â'],
  [/â€[œ\u009D³]/g, '"', 'â'],
  [/ï¿½/g, '\uFFFD', '¿'],
  // HTML. A raised number other than the 2 of m² is a footnote.
  [/<(?:br ?\/?|\/tr|\/p)>/gi, '\n', '<'],
  [/<\/t[dh]>/gi, '\t', '<'],
  [/<sup>[o0]<\/sup>/gi, '°', '<'],
  [/(?<!m)<sup>\d{1,3}<\/sup>/gi, '', '<'],
  [/m<sup>2<\/sup>/gi, 'm2', '<'],
  [/<\/?[a-z]{1,6}(?: [^<>]{0,200})?>/gi, '', '<'],
  [/&(?:deg|ordm);/g, '°', '&'],
  [/&(?:apos|[lr]squo|prime);/g, "'", '&'],
  [/&(?:quot|[lr]dquo|Prime);/g, '"', '&'],
  [/&nbsp;/g, '', '&'],
  [
    /&#(\d{2,5}|x[\da-f]{2,4});/gi,
    code => String.fromCharCode(Number(`0${code}`)),
    '&#',
  ],
  // Markdown and TeX.
  [/\^\{?(?:\\circ|[o0](?!\d))\}?/g, '°', '^'],
  [/\*\*/g, '', '**'],
  [/(?<!\w)\*([\w.,]{1,20})\*(?!\w)/g, word => ` ${word}`, '*'],
];

/** Replaces markup and wrongly decoded characters with what they stand for. Preserves offsets. */
export function decodeMarkup(source: string): string {
  return applyReplacements(source, MARKUP_REPLACEMENTS);
}
