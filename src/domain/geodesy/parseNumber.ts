import {normalizeSymbols} from './normalizeSymbols';
import type {NumberRange, ParseResult} from './types';

export const NOT_A_NUMBER = 'Enter a number';

/** Longer than any number or angle, and short enough that no value overflows. */
export const MAX_VALUE_LENGTH = 64;

const PLAIN = /^[+-]?(?:\d+\.?\d*|\.\d+)$/;
/** `1,612,706.933` or `1 612 706.933` */
const GROUPED = /^[+-]?[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+)(?:\.\d*)?$/;
/** `25,50`, `1 612 706,933` or `1.612.706,933` */
const DECIMAL_COMMA =
  /^[+-]?(?:(?:\d+|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?: \d{3})+)),\d*|,\d+)$/;
const METRE_UNIT = /(?:m\.?|met(?:er|re)s?)\s*$/i;

export function isInRange(value: number, {min, max}: NumberRange): boolean {
  return value >= min && value <= max;
}

/** Whether `text` has only digits, an optional sign and an optional decimal point. */
export function isPlainNumber(text: string): boolean {
  return text.length <= MAX_VALUE_LENGTH && PLAIN.test(text);
}

/**
 * Reads a number with any usual digit grouping, and a decimal point or comma.
 *
 * `1,234` has two readings. If exactly one lies in `plausibleRange`, that is
 * the value; otherwise the text is refused. `plausibleRange` has no other
 * effect: the caller checks its own limits.
 */
export function parseNumber(
  text: string,
  plausibleRange?: NumberRange,
): ParseResult {
  if (text.length > MAX_VALUE_LENGTH) {
    return {error: NOT_A_NUMBER};
  }
  if (isPlainNumber(text)) {
    return {value: Number(text)};
  }

  const normalized = normalizeSymbols(text).replace(/^([+-]) /, '$1');
  const readings: number[] = [];
  if (PLAIN.test(normalized) || GROUPED.test(normalized)) {
    readings.push(Number(normalized.replace(/[ ,]/g, '')));
  }
  if (DECIMAL_COMMA.test(normalized)) {
    readings.push(Number(normalized.replace(/[ .]/g, '').replace(',', '.')));
  }
  if (readings.length === 0) {
    return {error: NOT_A_NUMBER};
  }

  const [value, otherValue] =
    readings.length > 1 && plausibleRange
      ? readings.filter(reading => isInRange(reading, plausibleRange))
      : readings;
  if (value === undefined || otherValue !== undefined) {
    return {
      error: `The comma can be read two ways. Write ${normalized.replace(',', '')} or ${normalized.replace(',', '.')}`,
    };
  }
  return {value};
}

/** `parseNumber` for metres: the text may end with its unit. */
export function parseLength(
  text: string,
  plausibleRange?: NumberRange,
): ParseResult {
  return parseNumber(text.replace(METRE_UNIT, ''), plausibleRange);
}
