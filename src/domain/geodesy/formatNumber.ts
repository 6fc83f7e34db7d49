/** A no-break space, so that a coordinate never wraps between groups. */
const COORDINATE_GROUP_SEPARATOR = '\u00A0';
const POINT_SCALE_DECIMALS = 8;

/** Fixed decimals with optional digit grouping. Never `-0`. */
export function formatNumber(
  value: number,
  decimals: number,
  groupSeparator = '',
): string {
  const digits = Math.abs(value).toFixed(decimals);
  const sign = value < 0 && Number(digits) !== 0 ? '-' : '';
  if (!groupSeparator) {
    return sign + digits;
  }
  return (
    sign +
    digits.replace(/^\d+/, integer =>
      integer.replace(/\B(?=(?:\d{3})+$)/g, groupSeparator),
    )
  );
}

/** Metres for the screen: `1 597 685.402 m`. */
export function formatLength(metres: number, decimals: number): string {
  return `${formatNumber(metres, decimals, COORDINATE_GROUP_SEPARATOR)} m`;
}

export function formatPointScale(pointScale: number): string {
  return formatNumber(pointScale, POINT_SCALE_DECIMALS);
}
