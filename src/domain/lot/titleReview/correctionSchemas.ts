import {z} from 'zod';

import {parseBearing, parseDeclaredArea, parseDistance} from '../traverse';

/** A text field whose value is the result of `parseText`, and whose error is the parser's. */
function createParsedField<Value extends object>(
  parseText: (text: string) => Value | {error: string},
) {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if ('error' in result) {
      context.addIssue({code: 'custom', message: result.error});
      return z.NEVER;
    }
    return result;
  });
}

export const courseFormSchema = z
  .object({
    bearing: createParsedField(parseBearing),
    distance: createParsedField(parseDistance),
  })
  .transform(({bearing: {bearingDeg}, distance: {distance}}) => ({
    bearingDeg,
    distance,
  }));

export type CourseText = z.input<typeof courseFormSchema>;

export const areaFormSchema = z.object({
  area: createParsedField(parseDeclaredArea),
});
