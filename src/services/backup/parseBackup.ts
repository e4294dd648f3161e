import { z } from 'zod';

import { deriveDayStatusId, deriveWeighInId, PROFILE_ID } from '../../domain/ids';
import { timestampSchema } from '../../domain/records/fields';
import { RECORD_SCHEMAS } from '../../domain/records/recordTypes';
import { settingsSchema } from '../settings/settings';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backupFormat';

export type BackupProblem = 'foreign' | 'damaged' | 'newer';

type BackupParseResult =
  { status: 'parsed'; backup: Backup } | { status: 'failed'; problem: BackupProblem };

const envelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});
const versionSchema = z.object({ updatedAt: timestampSchema });

/** Splits each `{...fields, updatedAt}` of the file into a record and its timestamp. */
function createListSchema<Record extends { id: string }>(
  recordSchema: z.ZodType<Record>,
  getExpectedId: (record: Record) => string = ({ id }) => id,
) {
  const itemSchema = z
    .unknown()
    .transform((item) => ({ record: item, version: item }))
    .pipe(z.object({ record: recordSchema, version: versionSchema }))
    .transform(({ record, version }) => ({ record, updatedAt: Date.parse(version.updatedAt) }))
    .refine(({ record }) => record.id === getExpectedId(record), 'id does not match the record');
  return z
    .array(itemSchema)
    .refine(
      (items) => new Set(items.map(({ record }) => record.id)).size === items.length,
      'id occurs twice',
    );
}

const backupSchema: z.ZodType<Backup> = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  settings: settingsSchema,
  records: z.object({
    profile: createListSchema(RECORD_SCHEMAS.profile, () => PROFILE_ID),
    targetSet: createListSchema(RECORD_SCHEMAS.targetSet),
    weighIn: createListSchema(RECORD_SCHEMAS.weighIn, ({ date }) => deriveWeighInId(date)),
    dayStatus: createListSchema(RECORD_SCHEMAS.dayStatus, ({ date }) => deriveDayStatusId(date)),
    food: createListSchema(RECORD_SCHEMAS.food),
    recipe: createListSchema(RECORD_SCHEMAS.recipe),
    pantryItem: createListSchema(RECORD_SCHEMAS.pantryItem),
    diaryEntry: createListSchema(RECORD_SCHEMAS.diaryEntry),
  }),
});

/** Accepts a file only if every record in it is valid. */
export function parseBackup(text: string): BackupParseResult {
  let json: unknown;
  try {
    // `trim` also removes the byte order mark that some editors add.
    json = JSON.parse(text.trim());
  } catch {
    const isOwnFormat = text.includes(`"${BACKUP_FORMAT}"`) || text.trim() === '';
    return { status: 'failed', problem: isOwnFormat ? 'damaged' : 'foreign' };
  }

  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return { status: 'failed', problem: 'foreign' };
  const { version } = envelope.data;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    return { status: 'failed', problem: 'newer' };
  }

  const backup = backupSchema.safeParse(json);
  return backup.success
    ? { status: 'parsed', backup: backup.data }
    : { status: 'failed', problem: 'damaged' };
}
