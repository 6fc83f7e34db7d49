import type {ParseResult} from '@/domain/geodesy';

const MAX_QUOTED_LENGTH = 40;

/** Refuses one row. The message is worded for the user. */
export class RowError extends Error {}

export function createCellError(label: string, text: string, reason: string) {
  const quoted =
    text.length > MAX_QUOTED_LENGTH
      ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
      : text;
  return new RowError(
    text ? `${label} “${quoted}”: ${reason}` : `${label} is empty`,
  );
}

/** Returns the parsed value of the cell `text`, or throws its error as a RowError. */
export function unwrapCell<Value>(
  label: string,
  text: string,
  result: ParseResult<Value>,
): Value {
  if ('error' in result) {
    throw createCellError(label, text, result.error);
  }
  return result.value;
}
