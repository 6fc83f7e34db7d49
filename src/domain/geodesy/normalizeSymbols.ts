/**
 * Reduces the variants that keyboards and word processors produce to `°`, `'`,
 * `"`, `-` and single spaces. Line breaks are kept.
 */
export function normalizeSymbols(text: string): string {
  return text
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/[º˚⁰]/g, '°')
    .replace(/[′’‘´`ʹʼ]/g, "'")
    .replace(/[″”“ʺ]|''/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}
