import {isNumberToken} from './tokens';

// A signature is a Bloom filter of token prefixes. A point can match a query
// only if its signature has every bit of the query's, which SQLite tests at a
// fraction of the cost of a pattern.

/** A double holds integers of up to 53 bits exactly, on every native bridge. */
const BIT_COUNT = 53;
/** Bits 0–9 stand for the first digit of a number, which has no other prefix to tell it apart. */
const DIGIT_BIT_COUNT = 10;
const MAX_PREFIX_LENGTH = 3;
/** JavaScript's bitwise operators truncate to 32 bits, so the high word is merged separately. */
const HIGH_WORD_SCALE = 2 ** 32;

/** Returns the bitwise OR of `signatures`. */
export function mergeSignatures(signatures: readonly number[]): number {
  let highWord = 0;
  let lowWord = 0;
  for (const signature of signatures) {
    highWord |= signature / HIGH_WORD_SCALE;
    lowWord |= signature;
  }
  return highWord * HIGH_WORD_SCALE + (lowWord >>> 0);
}

/**
 * Sets one bit for each short prefix of `token`. The end of a complete token
 * counts as a character, so that `1` differs from the start of `10`.
 */
export function createSignature(token: string, isComplete: boolean): number {
  const text = (isComplete ? `${token} ` : token).slice(0, MAX_PREFIX_LENGTH);
  let hash = 0;
  const bitIndexes = text.split('').map((character, index) => {
    hash = hash * 31 + character.charCodeAt(0);
    return index === 0 && isNumberToken(token)
      ? Number(character)
      : DIGIT_BIT_COUNT + (hash % (BIT_COUNT - DIGIT_BIT_COUNT));
  });
  return mergeSignatures(bitIndexes.map(bitIndex => 2 ** bitIndex));
}
