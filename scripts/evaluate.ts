import {evaluateBlunders} from './evaluation/evaluateBlunders';
import {evaluateClosure} from './evaluation/evaluateClosure';
import {evaluateParser} from './evaluation/evaluateParser';
import {readCorpus} from './evaluation/readCorpus';
import type {Score} from './evaluation/score';

const MAX_PRINTED_FAILURE_COUNT = 10;

function meetsTarget({
  passedCount,
  totalCount,
  minimumRatio = 0,
}: Score): boolean {
  return totalCount === 0 || passedCount / totalCount >= minimumRatio;
}

function formatPercentage(ratio: number): string {
  return `${(100 * ratio).toFixed(1)}%`;
}

function printScore(score: Score): void {
  const {name, passedCount, totalCount, minimumRatio, failures} = score;
  const ratio =
    totalCount > 0 ? ` (${formatPercentage(passedCount / totalCount)})` : '';
  const target =
    minimumRatio === undefined
      ? ''
      : `, target ${formatPercentage(minimumRatio)}: ${meetsTarget(score) ? 'met' : 'MISSED'}`;
  console.log(`${name}: ${passedCount}/${totalCount}${ratio}${target}`);
  for (const failure of failures.slice(0, MAX_PRINTED_FAILURE_COUNT)) {
    console.log(`  ${failure}`);
  }
  if (failures.length > MAX_PRINTED_FAILURE_COUNT) {
    console.log(`  and ${failures.length - MAX_PRINTED_FAILURE_COUNT} more`);
  }
}

function evaluateCorpus(filePath: string | undefined): void {
  if (!filePath) {
    throw new Error('Usage: npm run evaluate -- FILE');
  }
  const entries = readCorpus(filePath);
  if (entries.length === 0) {
    throw new Error(`${filePath} has no entries`);
  }
  const scores = [evaluateClosure, evaluateParser, evaluateBlunders].flatMap(
    evaluate => evaluate(entries),
  );
  scores.forEach(printScore);
  process.exitCode = scores.every(meetsTarget) ? 0 : 1;
}

try {
  evaluateCorpus(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
}
