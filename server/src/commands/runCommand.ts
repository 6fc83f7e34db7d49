import {getErrorMessage} from '../errors';

/** Reports a failure of `command` as one line on standard error and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}
