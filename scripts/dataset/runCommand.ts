import {parseArgs} from 'node:util';
import type {z} from 'zod';

function parseOptions<Schema extends z.ZodObject>(schema: Schema) {
  const {values} = parseArgs({
    options: Object.fromEntries(
      Object.keys(schema.shape).map(name => [name, {type: 'string'}] as const),
    ),
  });
  const options = schema.safeParse(values, {
    error: issue => (issue.input === undefined ? 'Required' : undefined),
  });
  if (!options.success) {
    throw new Error(
      options.error.issues
        .map(issue => `--${issue.path.join()}: ${issue.message}`)
        .join('\n'),
    );
  }
  return options.data;
}

/**
 * Parses the process's `--name value` options with `schema` and passes them to
 * `command`. A failure prints its message, without a stack, and sets exit code 1.
 */
export async function runCommand<Schema extends z.ZodObject>(
  usage: string,
  schema: Schema,
  command: (options: z.output<Schema>) => void | Promise<void>,
): Promise<void> {
  let options: z.output<Schema> | undefined;
  try {
    options = parseOptions(schema);
    await command(options);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    if (!options) {
      console.error(`Usage: ${usage}`);
    }
    process.exitCode = 1;
  }
}
