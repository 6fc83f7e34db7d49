/** Keeps each length and area in a sentence on one line with its unit. */
export function joinUnits(text: string): string {
  return text.replace(/(?<=\d) (?=m\b)/g, '\u00A0');
}
