import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`; only the real one changes the time zone.
const { env } = runInThisContext('process') as NodeJS.Process;

/** Runs `callback` with `timeZone` (an IANA name) as the local zone of `Date` and `Intl`. */
export async function runInTimeZone<Result>(
  timeZone: string,
  callback: () => Result | Promise<Result>,
): Promise<Result> {
  const previousTimeZone = env.TZ;
  env.TZ = timeZone;
  try {
    return await callback();
  } finally {
    if (previousTimeZone === undefined) delete env.TZ;
    else env.TZ = previousTimeZone;
  }
}
