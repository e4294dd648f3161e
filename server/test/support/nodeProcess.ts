import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export type NodeProcess = ReturnType<typeof spawnNode>;

/** Runs Node in the server's directory. `getOutput` interleaves stdout and stderr. */
export function spawnNode(nodeArguments: string[], environment: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }

  /** Resolves to the base URL in the process's `listening on` line. */
  function waitUntilListening(): Promise<string> {
    return new Promise((resolve, reject) => {
      const checkOutput = () => {
        const url = /listening on (http:\/\/[\w.]+:\d+)/.exec(output)?.[1];
        if (url) {
          child.stdout.off('data', checkOutput);
          resolve(url);
        }
      };
      child.stdout.on('data', checkOutput);
      checkOutput();
      void exitCode.then((code) => reject(new Error(`Exited with code ${code}: ${output}`)));
    });
  }

  function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    return exitCode;
  }

  return { pid: child.pid, exitCode, getOutput: () => output, waitUntilListening, stop };
}

export function spawnTypeScript(
  scriptArguments: string[],
  environment?: NodeJS.ProcessEnv,
): NodeProcess {
  return spawnNode(['--import', 'tsx', ...scriptArguments], environment);
}
