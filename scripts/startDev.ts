import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';

/** The server prints its own one-line reason if it exits, such as an unreachable PostgreSQL. */
function startServer(): ChildProcess | null {
  if (!existsSync('server/node_modules')) {
    console.error(
      'The dev server cannot start: run `npm ci --prefix server` to install its packages.',
    );
    return null;
  }
  // Only Expo reads stdin, so its interactive keys keep working.
  return spawn(process.execPath, ['--import', 'tsx', 'dev/index.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

const server = startServer();
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', ...process.argv.slice(2)],
  // The root tsconfig.json covers dev/, where Expo would otherwise generate another.
  { stdio: 'inherit', env: { ...process.env, EXPO_NO_TYPESCRIPT_SETUP: '1' } },
);

for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => expo.kill(signal));
}

expo.on('exit', (exitCode) => {
  server?.kill();
  process.exitCode = exitCode ?? 0;
});
