import {formatCount} from '@/domain/search';

/** `1 row` or `44,552 rows` */
export function formatItemCount(count: number, noun: 'row' | 'point'): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
