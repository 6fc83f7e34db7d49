/** The `@latitude,longitude` of a link is absent: it is the centre of the view, not the pin. */
const PIN_POSITIONS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:[?&](?:q|query|ll|coordinate)=|\/(?:place|search)\/)(-?[\d.]+)(?:,|%2C)\+?(-?[\d.]+)/i,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /\bgeo:(-?[\d.]+),(-?[\d.]+)/,
];

export function hasLink(text: string): boolean {
  return /\bhttps?:\/\//.test(text);
}

/** Rewrites a map link, whose position is always WGS84, as labelled text. */
export function replaceMapLink(text: string): string {
  const match = PIN_POSITIONS.map(pattern => pattern.exec(text)).find(Boolean);
  return match ? `WGS84 Latitude ${match[1]} Longitude ${match[2]}` : text;
}
