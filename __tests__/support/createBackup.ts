import type { Backup } from '../../src/services/backup/backupFormat';
import { createBackupText } from '../../src/services/backup/createBackup';
import { parseBackup } from '../../src/services/backup/parseBackup';
import type { Services } from '../../src/services/services';

/** Passes the device's data through the text of a backup file. */
export async function createBackup(
  services: Pick<Services, 'database' | 'clock'>,
): Promise<Backup> {
  const result = parseBackup(await createBackupText(services));
  if (result.status !== 'parsed') throw new Error(`Backup not parsed: ${result.problem}`);
  return result.backup;
}
