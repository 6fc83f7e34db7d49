export interface Score {
  name: string;
  passedCount: number;
  totalCount: number;
  /** Lowest acceptable `passedCount / totalCount`. Without it the score is informative. */
  minimumRatio?: number;
  /** One line per failed case, starting with its corpus ID. */
  failures: string[];
}

/** Scores `cases` with `findFailure`, which returns the cause of a failure or null. */
export function computeScore<Case extends {id: string}>(
  name: string,
  cases: readonly Case[],
  findFailure: (testCase: Case) => string | null,
  minimumRatio?: number,
): Score {
  const failures = cases.flatMap(testCase => {
    const failure = findFailure(testCase);
    return failure === null ? [] : [`${testCase.id}: ${failure}`];
  });
  return {
    name,
    passedCount: cases.length - failures.length,
    totalCount: cases.length,
    minimumRatio,
    failures,
  };
}
