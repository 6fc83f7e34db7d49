export interface AngleFields {
  /** Degrees, then minutes and seconds if written. Values are not range-checked. */
  fields: string[];
  /** A second reading of undamaged text. */
  alternative?: string[];
  /** True if the text is damaged, or if `alternative` is about as likely. */
  isDoubtful: boolean;
}

/** Fields that have their own marks, or one kind of separator throughout. */
const REGULAR_ANGLE =
  /^[\s.,-]*\d+(?:[ .]?[° ][ ,]*\d+ ?'?|[ .]?[° ] ?\d+ ?' ?[\d.]+ ?"|([-, ]+)\d+(?:\1[\d.]+)?)[\s.,"-]*$/;

/** Reads an angle that is one number with decimals. In titles `11.08` is 11°08′; in a spreadsheet it may be decimal degrees. */
function splitDecimal(digits: string, text: string): AngleFields {
  const fields = digits.split('.');
  if (/\.\d\d\s*'/.test(text)) {
    return {fields, isDoubtful: false};
  }
  if (!/\.[0-5]\d$/.test(digits)) {
    return {fields: [digits], isDoubtful: text.includes("'")};
  }
  return text.includes('°')
    ? {fields: [digits], alternative: fields, isDoubtful: false}
    : {fields, alternative: [digits], isDoubtful: true};
}

/** Three digits before a degree mark or before other minutes are an angle that is padded or out of range. */
function hasJoinedFields(
  degrees: string,
  rest: string[],
  text: string,
): boolean {
  const isLongAngle =
    text.includes('°') ||
    (degrees.length === 3 &&
      !degrees.endsWith('0') &&
      rest.length > 0 &&
      !/\d{3}'/.test(text));
  return (
    (degrees.length > 2 && !isLongAngle) || /^\d{4}(?!\d)/.test(rest[0] ?? '')
  );
}

/** Splits fields that have lost the marks between them: `3250′`, `846′59″`, `77°3015″`. */
function splitJoinedFields(
  degrees: string,
  rest: string[],
  text: string,
): AngleFields | null {
  const laterFields = rest.flatMap(field =>
    /^\d{4}(?!\d)/.test(field) ? [field.slice(0, 2), field.slice(2)] : field,
  );
  const splitPairs = (digits: string) => [
    ...(digits.match(/..?/g) ?? []),
    ...laterFields,
  ];

  let angle: AngleFields;
  if (degrees.length <= 2 || text.includes('°')) {
    angle = {
      fields: [degrees, ...laterFields],
      isDoubtful: !text.includes('"'),
    };
  } else if (degrees.length % 2 === 0) {
    angle = {
      fields: splitPairs(degrees),
      isDoubtful: rest.length > 0 && !text.includes('"'),
    };
  } else if (
    degrees[2] === '0' &&
    (degrees.length === 5 ? !/\d{5}"/.test(text) : /0[^'\d]+\d/.test(text))
  ) {
    // A raised zero that was the degree mark has fallen onto the line: `450 30′`, `45030′`.
    angle = {
      fields: splitPairs(degrees.slice(0, 2) + degrees.slice(3)),
      isDoubtful: true,
    };
  } else {
    // An odd count of digits splits in two ways. One digit of degrees is the usual one, if the minutes allow it.
    const early = [degrees.charAt(0), ...splitPairs(degrees.slice(1))];
    const late = splitPairs(degrees);
    angle =
      Number(early[1]) < 60
        ? {fields: early, alternative: late, isDoubtful: true}
        : {fields: late, isDoubtful: true};
  }
  return angle.fields.length > 3 ? null : angle;
}

/** Returns whether a lone digit may be the remains of a field: `3 0′`, `2-°` or `(3′`. */
function hasSplitField(text: string): boolean {
  const hasLoneDigit =
    /(?<!\d)\d\D+\d(?!\d)|\d\D+\d\D+\d|\d\D+\d+[^\d.]+\d(?!\d)/.test(text);
  const hasStrayCharacter = /(?<!\d)\d[-,;:()] ?[°']|[();]\d(?!\d)/.test(text);
  return hasStrayCharacter || (hasLoneDigit && !REGULAR_ANGLE.test(text));
}

/** Assigns the numbers in `text`, whose marks are `°`, `'` and `"`, to the fields of an angle. */
export function splitAngleFields(text: string): AngleFields | null {
  // Only the last field can have decimals; any other point is a separator.
  const fields = /^\D*\d+\.\d+\.\d+\D*$/.test(text)
    ? text.match(/\d+/g)
    : text.match(/\d+(?:\.\d+(?=\D*$))?/g);
  const [degrees, ...rest] = fields ?? [];
  if (degrees === undefined || rest.length > 2 || /^\D*°/.test(text)) {
    return null;
  }
  if (degrees.includes('.')) {
    return splitDecimal(degrees, text);
  }
  if (hasJoinedFields(degrees, rest, text)) {
    return splitJoinedFields(degrees, rest, text);
  }
  if (rest.length === 0) {
    // A minute mark or a trailing hyphen means that a field was lost.
    return {fields: [degrees], isDoubtful: /'|^[^-°]*\d-/.test(text)};
  }
  // A spreadsheet drops the last zero of `20.50 39`.
  const hasShortMinutes = /^\D*\d+\.\d /.test(text);
  return {
    fields: [degrees, ...rest],
    isDoubtful: hasShortMinutes || hasSplitField(text),
  };
}
