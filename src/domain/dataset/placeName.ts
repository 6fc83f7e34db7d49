const PARTICLE_PATTERN = /(?<= )(?:De(?: Los| Las?)?|Del|Of|Ng|And)(?= )/g;
const ROMAN_NUMERAL_PATTERN = /^x{0,2}(?:ix|iv|v?i{0,3})$/;

/** A word keeps its hyphens and apostrophes, as in Miag-ao and Brooke's Point. */
const WORD_PATTERN = /\p{L}[\p{L}'’-]*/gu;

function capitalizeWord(word: string): string {
  const lowerCase = word.toLowerCase();
  const upperCase = word.toUpperCase();
  if (word !== lowerCase && word !== upperCase) {
    return word;
  }
  const [stem = ''] = lowerCase.split('-');
  return ROMAN_NUMERAL_PATTERN.test(stem)
    ? upperCase
    : upperCase.charAt(0) + lowerCase.slice(1);
}

/**
 * Returns a province, municipality or barangay name in NFC and ordinary letter
 * case: `STO .DOMINGO` becomes `Sto. Domingo`. A word in mixed case, such as
 * `MacArthur`, stays as written.
 */
export function formatPlaceName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?(?=\p{L})/gu, '$1 ')
    .replace(/ ?\(/g, ' (')
    .replace(/ ?- ?/g, '-')
    .trim()
    .replace(WORD_PATTERN, capitalizeWord)
    .replace(PARTICLE_PATTERN, particle => particle.toLowerCase());
}
