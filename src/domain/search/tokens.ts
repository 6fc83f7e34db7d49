/** `B.L.L.M.` anywhere, or `B L L M` at the start of the text. */
const INITIALISM_PATTERN =
  /(?:(?<![\p{L}\d])\p{L}(?:\. ?\p{L})+|^\p{L}(?: \p{L})+)(?!\p{L})/gu;
const NUMBER_LABEL_PATTERN = /(?<!\p{L})(?:nos?|num|number)(?=[^\p{L}\d]*\d)/gu;
const LEADING_ZEROS_PATTERN = /(?<!\d)0+(?=\d)/g;

/**
 * Splits `text` into lower-case words and numbers without accents or
 * punctuation: `B.L.L.M. No. 01` and `bllm#1` both give `['bllm', '1']`.
 */
export function tokenizeText(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'’]/gu, '')
      .trim()
      .replace(INITIALISM_PATTERN, letters => letters.replace(/[. ]/g, ''))
      .replace(NUMBER_LABEL_PATTERN, ' ')
      .replace(LEADING_ZEROS_PATTERN, '')
      .match(/\p{L}+|\d+/gu) ?? []
  );
}

export function isNumberToken(token: string): boolean {
  return /^\d/.test(token);
}
