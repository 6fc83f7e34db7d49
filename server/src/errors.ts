export class DatasetNotFoundError extends Error {}

export class DatabaseUnavailableError extends Error {}

export function getErrorMessage(error: unknown): string {
  // A refused connection to a host with several addresses has an empty message.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}
