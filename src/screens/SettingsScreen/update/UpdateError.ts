export type UpdateFailure =
  | 'unreachable'
  | 'timeout'
  | 'downloadFailed'
  | 'tooLarge'
  | 'corrupt'
  | 'unsupportedFormat'
  | 'storage';

export class UpdateError extends Error {
  override name = 'UpdateError';
  readonly failure: UpdateFailure;

  constructor(failure: UpdateFailure, detail: string) {
    super(`Dataset update failed (${failure}): ${detail}`);
    this.failure = failure;
  }
}

/** Runs `step`, and reports any error that is not yet classified as `failure`. */
export async function runUpdateStep<Result>(
  failure: UpdateFailure,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    throw error instanceof UpdateError
      ? error
      : new UpdateError(failure, String(error));
  }
}
