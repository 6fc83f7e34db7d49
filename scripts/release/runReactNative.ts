import {execFileSync} from 'node:child_process';

/** Runs the React Native command line and returns its standard output. */
export function runReactNative(...commandArguments: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...commandArguments],
    {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}
