export function serializeJsonColumn(value: object | null): string | null {
  return value && JSON.stringify(value);
}

/** `Value` is the caller's statement of what the column holds; it is not validated. */
export function parseJsonColumn<Value>(json: string | null): Value | null {
  return json === null ? null : (JSON.parse(json) as Value);
}
