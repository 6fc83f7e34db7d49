/** The directive in the bundled page, which allows no image until a provider is set. */
export const NO_IMAGES_DIRECTIVE = "img-src 'none'";

const TILE_ORIGIN =
  /^(https?:\/\/)([\w-]*\{s\}[\w-]*\.)?([a-z\d.-]+(?::\d+)?)\//i;

/** Returns the narrowest Content-Security-Policy source for the tiles of `urlTemplate`, or null. */
function getTileSourceExpression(urlTemplate: string): string | null {
  if (urlTemplate.startsWith('data:')) {
    return 'data:';
  }
  const [, scheme, subdomain, host] = TILE_ORIGIN.exec(urlTemplate) ?? [];
  return scheme && host ? `${scheme}${subdomain ? '*.' : ''}${host}` : null;
}

/** Returns `pageHtml` with a policy that allows images from the host of `urlTemplate` only. */
export function allowTileRequests(
  pageHtml: string,
  urlTemplate: string,
): string {
  const source = getTileSourceExpression(urlTemplate);
  return source
    ? pageHtml.replace(NO_IMAGES_DIRECTIVE, `img-src ${source}`)
    : pageHtml;
}
