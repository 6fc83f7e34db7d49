import {requireLocation} from './createReport';
import {formatSummaryLines} from './fields';
import {formatDegrees} from './tables';
import type {LotReport, ReportPosition} from './types';

/** KML colours are alpha, blue, green, red. */
const STYLES = {
  boundary:
    '<LineStyle><color>ff0f48d9</color><width>3</width></LineStyle><PolyStyle><color>400f48d9</color></PolyStyle>',
  tieLine: '<LineStyle><color>ffffffff</color><width>1.5</width></LineStyle>',
  gap: '<LineStyle><color>ff00ffff</color><width>3</width></LineStyle>',
  point:
    '<IconStyle><scale>0.6</scale></IconStyle><LabelStyle><scale>0.8</scale></LabelStyle>',
};

function escapeMarkup(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function formatName(name: string): string {
  return `<name>${escapeMarkup(name)}</name>`;
}

/** Viewers render a description as HTML, so its text is escaped for HTML and again for XML. */
function formatDescription(lines: readonly string[]): string {
  return `<description>${escapeMarkup(lines.map(escapeMarkup).join('<br>'))}</description>`;
}

function formatCoordinates(positions: readonly ReportPosition[]): string {
  const tuples = positions.map(
    ({wgs84}) =>
      `${formatDegrees(wgs84.longitude)},${formatDegrees(wgs84.latitude)}`,
  );
  return `<coordinates>${tuples.join(' ')}</coordinates>`;
}

function formatLineString(positions: readonly ReportPosition[]): string {
  return `<LineString><tessellate>1</tessellate>${formatCoordinates(positions)}</LineString>`;
}

function formatPolygon(ring: readonly ReportPosition[]): string {
  return `<Polygon><tessellate>1</tessellate><outerBoundaryIs><LinearRing>${formatCoordinates(ring)}</LinearRing></outerBoundaryIs></Polygon>`;
}

function formatPlacemark(
  name: string,
  styleId: keyof typeof STYLES,
  geometry: string,
  description = '',
): string {
  return `<Placemark>${formatName(name)}${description}<styleUrl>#${styleId}</styleUrl>${geometry}</Placemark>`;
}

function formatPointPlacemark(name: string, position: ReportPosition): string {
  return formatPlacemark(
    name,
    'point',
    `<Point>${formatCoordinates([position])}</Point>`,
  );
}

/** KML 2.2, in WGS84. A boundary with a gap is a line, not a polygon. */
export function formatKml(report: LotReport): string {
  const {corners, gap, monument, outline, tieLine} = requireLocation(report);
  const description = formatDescription([
    ...formatSummaryLines(report),
    report.tiePoint?.datum === 'Luzon 1911'
      ? 'The positions in this file are WGS84. Derived from Luzon 1911, they are approximate, typically by 2 to 20 m.'
      : 'The positions in this file are WGS84.',
  ]);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2">',
    '<Document>',
    formatName(report.name),
    description,
    ...Object.entries(STYLES).map(
      ([id, style]) => `<Style id="${id}">${style}</Style>`,
    ),
    formatPlacemark(
      report.name,
      'boundary',
      gap ? formatLineString(outline) : formatPolygon(outline),
      description,
    ),
    ...(gap
      ? [formatPlacemark('Misclosure', 'gap', formatLineString(gap))]
      : []),
    ...corners.map((corner, index) =>
      formatPointPlacemark(String(index + 1), corner),
    ),
    formatPlacemark('Tie line', 'tieLine', formatLineString(tieLine)),
    formatPointPlacemark(report.tiePointText ?? '', monument),
    '</Document>',
    '</kml>',
    '',
  ].join('\n');
}
