/**
 * `pattern` is global, and `substitute` yields a text no longer than the match.
 * `marker` is a lower-case text that every match contains. It spares most texts
 * the pattern, which takes Hermes twenty times as long to search for.
 */
export type Replacement = readonly [
  pattern: RegExp,
  substitute: string | ((...groups: string[]) => string),
  marker?: string,
];

/** Applies `replacements` in order, padded with spaces to preserve offsets. */
export function applyReplacements(
  text: string,
  replacements: readonly Replacement[],
): string {
  const lowerText = text.toLowerCase();
  const markers = new Set(
    replacements.map(replacement => replacement[2] ?? ''),
  );
  const presentMarkers = [...markers].filter(marker =>
    lowerText.includes(marker),
  );
  return replacements.reduce(
    (result, [pattern, substitute, marker = '']) =>
      presentMarkers.includes(marker)
        ? result.replace(pattern, (match, ...groups: string[]) =>
            (typeof substitute === 'string'
              ? substitute
              : substitute(...groups)
            ).padEnd(match.length),
          )
        : result,
    text,
  );
}
