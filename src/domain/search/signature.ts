import {isNumberToken} from './tokens';

/** A double holds integers of up to 53 bits exactly, on every native bridge. */
const BIT_COUNT = 53;
/** Bits 0–9 stand for the first digit of a number, which has no other prefix to tell it apart. */
const DIGIT_BIT_COUNT = 10;
const MAX_PREFIX_LENGTH = 3;

/**
 * Returns one bit index for each short prefix of `token`. The end of a complete
 * token counts as a character, so that `1` differs from the start of `10`.
 */
export function listSignatureBits(
  token: string,
  isComplete: boolean,
): number[] {
  const text = (isComplete ? `${token} ` : token).slice(0, MAX_PREFIX_LENGTH);
  let hash = 0;
  return text.split('').map((character, index) => {
    hash = hash * 31 + character.charCodeAt(0);
    return index === 0 && isNumberToken(token)
      ? Number(character)
      : DIGIT_BIT_COUNT + (hash % (BIT_COUNT - DIGIT_BIT_COUNT));
  });
}

/**
 * Packs `bitIndexes` into a Bloom filter. A point can match a query only if its
 * signature has every bit of the query's, which SQLite tests at a fraction of
 * the cost of a pattern.
 */
export function createSignature(bitIndexes: readonly number[]): number {
  let signature = 0;
  // Addition, because JavaScript's bitwise operators truncate to 32 bits.
  new Set(bitIndexes).forEach(bitIndex => {
    signature += 2 ** bitIndex;
  });
  return signature;
}
