/** A global pattern, and a text that is no longer than any of its matches. */
export type Replacement = readonly [RegExp, string];

/** Applies `replacements` in order, padded with spaces to preserve offsets. */
export function applyReplacements(
  text: string,
  replacements: readonly Replacement[],
): string {
  return replacements.reduce(
    (result, [pattern, replacement]) =>
      result.replace(pattern, match => replacement.padEnd(match.length)),
    text,
  );
}
