import {collapseLayout} from './details/excerpts';
import type {TextSpan} from './types';

const MAX_EXCERPT_LENGTH = 400;

/** Splits the text in `span` at the edges of `markedSpans`, for display on one line. */
export function splitExcerpt(
  source: string,
  span: TextSpan,
  markedSpans: readonly TextSpan[],
): {start: number; text: string; isMarked: boolean}[] {
  const end = Math.min(span.end, span.start + MAX_EXCERPT_LENGTH);
  const innerEdges = markedSpans
    .flatMap(marked => [marked.start, marked.end])
    .filter(offset => offset > span.start && offset < end);
  const starts = [...new Set([span.start, ...innerEdges])].sort(
    (left, right) => left - right,
  );
  return starts.map((start, index) => ({
    start,
    text: collapseLayout(source.slice(start, starts[index + 1] ?? end)),
    isMarked: markedSpans.some(
      marked => marked.start <= start && start < marked.end,
    ),
  }));
}
