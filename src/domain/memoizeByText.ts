/** Caches the result of `compute` for each distinct `text`, for as long as the returned function lives. */
export function memoizeByText<Result>(compute: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    let result = results.get(text);
    if (result === undefined) {
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}
