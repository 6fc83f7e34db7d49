import {formatNumber} from './geodesy';

/** `1 row` or `44,552 rows`. `noun` must form its plural with an s. */
export function formatItemCount(count: number, noun: string): string {
  return `${formatNumber(count, 0, ',')} ${noun}${count === 1 ? '' : 's'}`;
}
