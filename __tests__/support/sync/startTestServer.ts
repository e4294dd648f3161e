import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');
const LISTENING_LINE = /database (\w+) listening on (\S+)/;
const PRINT_DATABASE_URL =
  "import('./dev/localDatabase.ts').then((module) => console.log(module.getDevDatabaseUrl()))";

export interface TestServer {
  apiUrl: string;
  /** Runs one of the operator's scripts in `server/src/cli` on this server's database. */
  runCommand(scriptName: string, ...scriptArguments: string[]): Promise<void>;
  stop(): Promise<void>;
}

async function runNode(nodeArguments: string[], env = process.env): Promise<string> {
  const options = { cwd: SERVER_DIRECTORY, env };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', ...nodeArguments],
    options,
  );
  return stdout.trim();
}

/** Starts the real server on a free port, with a database that `stop` drops. */
export async function startTestServer(): Promise<TestServer> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/index.ts', '--temporary-database'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'close');
  const [, databaseName, apiUrl = ''] = await new Promise<RegExpExecArray>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = LISTENING_LINE.exec(line);
      if (match) resolve(match);
    });
    void exit.then(([code]) =>
      reject(new Error(`The server exited with code ${code} before listening`)),
    );
  });

  return {
    apiUrl,
    async runCommand(scriptName, ...scriptArguments) {
      const devDatabaseUrl = await runNode(['--eval', PRINT_DATABASE_URL]);
      const databaseUrl = devDatabaseUrl.replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
      await runNode([`src/cli/${scriptName}.ts`, ...scriptArguments], {
        ...process.env,
        DATABASE_URL: databaseUrl,
      });
    },
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}

export async function fetchLatestCode(apiUrl: string, email: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/latest-code?email=${encodeURIComponent(email)}`);
  return ((await response.json()) as { code: string }).code;
}
