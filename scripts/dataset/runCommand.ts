import {parseArgs} from 'node:util';
import type {z} from 'zod';

/**
 * Parses the process's `--name value` options with `schema` and passes them to
 * `command`. A failure prints one message, without a stack, and sets exit code 1.
 */
export async function runCommand<Schema extends z.ZodObject>(
  usage: string,
  schema: Schema,
  command: (options: z.output<Schema>) => void | Promise<void>,
): Promise<void> {
  try {
    const {values} = parseArgs({
      options: Object.fromEntries(
        Object.keys(schema.shape).map(
          name => [name, {type: 'string'}] as const,
        ),
      ),
    });
    const options = schema.safeParse(values, {
      error: issue => (issue.input === undefined ? 'Required' : undefined),
    });
    if (!options.success) {
      const messages = options.error.issues.map(
        issue => `--${issue.path.join()}: ${issue.message}`,
      );
      throw new Error([...messages, `Usage: ${usage}`].join('\n'));
    }
    await command(options.data);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
