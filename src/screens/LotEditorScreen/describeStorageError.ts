/** Returns the cause of a failed database write, for the user. */
export function describeStorageError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return /SQLITE_FULL|disk is full/i.test(message)
    ? 'This device’s storage is full. Free some space, then save.'
    : `This device’s storage reported: ${message}`;
}
