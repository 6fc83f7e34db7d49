import {
  type Token,
  isAngleUnit,
  isDirection,
  isLengthUnit,
  isNumber,
} from '../tokenize/token';

const MAX_FIELD_COUNT = 3;
const MAX_FIELD_LENGTH = 18;

function hasAngleMark({next}: Token): boolean {
  return isAngleUnit(next) || /^ ?[°'"]/.test(next.separator);
}

/** Returns whether `token` is minutes or seconds rather than the distance after an angle. */
function isSubfield(token: Token): boolean {
  const {next} = token;
  if (!isNumber(token) || isLengthUnit(next)) {
    return false;
  }
  const startsThousands =
    next.separator === ',' &&
    /^\d{3}\b/.test(next.text) &&
    token.separator !== ',';
  if (
    startsThousands ||
    next.kind === 'degrees' ||
    next.separator.includes('°')
  ) {
    return false;
  }
  if (hasAngleMark(token) || token.separator === '-') {
    return true;
  }
  const isFollowedInRow =
    !token.startsLine &&
    !next.startsLine &&
    (isDirection(next) ||
      next.kind === 'quadrant' ||
      next.text.length === 1 ||
      (isNumber(next) && next.separator !== '-'));
  return token.text.length === 2 && isFollowedInRow;
}

/**
 * Returns the last token of an angle that starts at `first` and is not
 * delimited by compass letters, or null if no angle starts there.
 */
export function findAngleEnd(first: Token): Token | null {
  if (
    !isNumber(first) ||
    isLengthUnit(first.next) ||
    first.text.length > MAX_FIELD_LENGTH
  ) {
    return null;
  }
  let field = first;
  for (let fieldCount = 1; ; fieldCount++) {
    const last = isAngleUnit(field.next) ? field.next : field;
    if (
      fieldCount === MAX_FIELD_COUNT ||
      field.kind === 'decimal' ||
      last.next.text.length > MAX_FIELD_LENGTH ||
      !isSubfield(last.next)
    ) {
      return last;
    }
    field = last.next;
  }
}
