import type { Services } from '../services';
import { detectProblemByName } from './detectFileProblem';

export const MAX_FILE_MEGABYTES = 50;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export interface TextFile {
  status: 'read';
  name: string;
  text: string;
}

export interface PickFailure {
  status: 'failed';
  name: string;
  problem: 'tooLarge' | 'unreadable' | 'zip' | 'spreadsheet';
}

/** Resolves to null when the user cancels. An oversized file is refused before it is read. */
export async function pickTextFile({
  files,
}: Pick<Services, 'files'>): Promise<TextFile | PickFailure | null> {
  const file = await files.pickFile();
  if (!file) return null;
  const { name } = file;
  const problem = detectProblemByName(name);
  if (problem) return { status: 'failed', name, problem };
  if (file.sizeBytes > MAX_FILE_BYTES) return { status: 'failed', name, problem: 'tooLarge' };
  try {
    return { status: 'read', name, text: await file.readText() };
  } catch {
    return { status: 'failed', name, problem: 'unreadable' };
  }
}
