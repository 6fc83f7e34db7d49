/** Returns why `configuration` cannot be released; an empty array if it can. */
export function findConfigurationErrors(
  configuration: Partial<Record<string, string>>,
): string[] {
  const {SERVER_URL = '', TILE_URL_TEMPLATE = ''} = configuration;
  const errors: string[] = [];

  if (!SERVER_URL.startsWith('https://')) {
    errors.push(`SERVER_URL must be an https URL, but is "${SERVER_URL}"`);
  }
  if (TILE_URL_TEMPLATE && !TILE_URL_TEMPLATE.startsWith('https://')) {
    errors.push(
      `TILE_URL_TEMPLATE must be empty or an https URL, but is "${TILE_URL_TEMPLATE}"`,
    );
  }
  return errors;
}
