import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {text} from 'node:stream/consumers';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Runs an npm script of the server to completion, as a user in `cwd` would. */
export async function runScript(
  [script, ...scriptArguments]: [string, ...string[]],
  {databaseUrl, cwd}: {databaseUrl: string | undefined; cwd?: string},
) {
  const child = spawn(
    'npm',
    [
      'run',
      '--silent',
      '--prefix',
      SERVER_DIRECTORY,
      script,
      '--',
      ...scriptArguments,
    ],
    {cwd, env: {...process.env, DATABASE_URL: databaseUrl}},
  );
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return {stdout, stderr, exitCode: child.exitCode};
}

/** Starts the server in its own process and resolves after its first log line. */
export async function spawnServer(
  command: 'start' | 'startDevelopment',
  databaseUrl: string,
  port: number,
) {
  const origin = `http://127.0.0.1:${port}`;
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `src/commands/${command}.ts`],
    {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        PORT: String(port),
        PUBLIC_URL: origin,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  await Promise.race([once(child.stdout, 'data'), exit]);
  if (child.pid === undefined || child.exitCode !== null) {
    throw new Error(`${command} exited with code ${child.exitCode}`);
  }

  return {
    origin,
    pid: child.pid,
    /** Sends SIGTERM and returns the exit code. */
    stop: async () => {
      child.kill('SIGTERM');
      await exit;
      return child.exitCode;
    },
  };
}
