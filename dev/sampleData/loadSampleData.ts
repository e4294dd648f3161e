import type { Database } from '../../src/db/database';
import { deleteAllRows } from '../../src/db/deleteAllRows';
import { saveRecords } from '../../src/db/recordWrites';
import type { LocalDate } from '../../src/domain/dates';
import { RECORD_TYPES } from '../../src/domain/records/recordTypes';
import { createFlatSample, createOnboardedSample } from './basicSamples';
import { createExtremesSample } from './extremesSample';
import { createFiveYearSample, createRealisticSample } from './realisticSample';
import type { SampleName } from './sampleNames';
import type { Sample } from './sampleRecords';

const SAMPLE_FACTORIES: Record<SampleName, (today: LocalDate) => Sample> = {
  fresh: () => ({}),
  onboarded: createOnboardedSample,
  flat21: createFlatSample,
  week1: (today) => createRealisticSample(today, 7),
  weeks12: (today) => createRealisticSample(today, 12 * 7),
  years5: createFiveYearSample,
  extremes: createExtremesSample,
};

/** Replaces everything in a migrated `database`. The same arguments give the same records. */
export async function loadSampleData(
  database: Database,
  name: SampleName,
  today: LocalDate,
): Promise<void> {
  const sample = SAMPLE_FACTORIES[name](today);
  await database.write(async (transaction) => {
    await deleteAllRows(transaction);
    for (const type of RECORD_TYPES) await saveRecords(transaction, type, sample[type] ?? []);
  });
}
