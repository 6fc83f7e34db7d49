import type {ZodType} from 'zod';

/** Returns the error that a form shows under each field, keyed by field name. */
export function getFieldErrors(
  schema: ZodType,
  values: unknown,
): Record<string, string> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({path, message}) => [path.join('.'), message]),
  );
}
