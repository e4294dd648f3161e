import { millisecondsInDay } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';
import fc from 'fast-check';

import { saveRecordIfMissing } from '../../../src/db/recordWrites';
import { recordVersions } from '../../../src/db/schema/recordVersions';
import { shiftDate } from '../../../src/domain/dates';
import { deriveDayStatusId, deriveId } from '../../../src/domain/ids';
import {
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '../../../src/domain/records/recordTypes';
import {
  buildEntry,
  buildFood,
  buildPantryItem,
  buildProfile,
  buildRecipe,
  buildTargetSet,
  buildWeighIn,
} from '../../support/builders';
import {
  dropResponse,
  interceptRequests,
  runBeforeResponse,
} from '../../support/sync/interceptRequests';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { createEmail, type SyncDevice } from '../../support/sync/syncDevice';

const { createSignedInDevice } = setUpTestServer();

const DEVICE_COUNT = 3;
const STEP_COUNT = 150;

const getDate = (recordIndex: number) => shiftDate('2027-01-01', recordIndex);
const getId = (recordIndex: number) => deriveId(`record:${recordIndex}`);

/** Each builds one of a few records, so that devices collide. `value` is from 100 to 400. */
const RECORD_BUILDERS: {
  [Type in RecordType]: (recordIndex: number, value: number) => RecordOf<Type>;
} = {
  profile: (_, heightCm) => buildProfile({ heightCm }),
  targetSet: (index, kcal) => buildTargetSet({ id: getId(index), kcal }),
  weighIn: (index, kg) => buildWeighIn({ date: getDate(index), kg }),
  dayStatus: (index, value) => ({
    id: deriveDayStatusId(getDate(index)),
    date: getDate(index),
    isIncomplete: value % 2 === 0,
  }),
  food: (index, kcal100) => buildFood({ id: getId(index), kcal100 }),
  recipe: (index, cookedGrams) => buildRecipe({ id: getId(index), cookedGrams }),
  pantryItem: (index, packSize) =>
    buildPantryItem({ id: getId(index), foodId: getId(index), packSize }),
  diaryEntry: (index, quantity) => buildEntry({ id: getId(index), quantity }),
};

const editArbitrary = fc.record({
  kind: fc.constantFrom('save', 'save', 'saveIfMissing', 'delete'),
  type: fc.constantFrom(...RECORD_TYPES),
  recordIndex: fc.nat(1),
  value: fc.integer({ min: 100, max: 400 }),
});

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  // Zero is frequent, because equal clocks produce equal `updatedAt` values.
  clockOffsetMs: fc.constantFrom(0, 0, 0, 1, 60_000, millisecondsInDay, -millisecondsInDay),
  edit: editArbitrary,
  event: fc.constantFrom(
    'none',
    'none',
    'none',
    'sync',
    'dropResponse',
    'editDuringRequest',
    'crash',
  ),
  route: fc.constantFrom('GET /sync', 'POST /sync'),
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Write {
  type: RecordType;
  id: string;
  updatedAt: number;
  record: RecordOf<RecordType> | null;
}

/** Returns what the device stored, or nothing if `edit` had no effect. */
async function applyEdit(
  device: SyncDevice,
  { kind, type, recordIndex, value }: Edit,
): Promise<Write[]> {
  const record = RECORD_BUILDERS[type](recordIndex, value);
  const { database } = device.services;
  const exists = (await device.list(type)).some(({ id }) => id === record.id);
  if ((kind === 'delete' && !exists) || (kind === 'saveIfMissing' && exists)) return [];

  if (kind === 'save') await device.save(type, record);
  if (kind === 'delete') await device.delete(type, record.id);
  if (kind === 'saveIfMissing')
    await database.write((transaction) => saveRecordIfMissing(transaction, type, record));

  const versions = await database.read((connection) =>
    connection
      .select()
      .from(recordVersions)
      .where(and(eq(recordVersions.type, type), eq(recordVersions.id, record.id))),
  );
  return versions.map(({ id, updatedAt }) => ({
    type,
    id,
    updatedAt,
    record: kind === 'delete' ? null : record,
  }));
}

async function runStep(device: SyncDevice, { edit, event, route }: Step): Promise<Write[]> {
  const writes = await applyEdit(device, edit);
  if (event === 'none') return writes;

  if (event === 'dropResponse') interceptRequests(route, dropResponse);
  if (event === 'editDuringRequest') {
    const secondEdit = { ...edit, kind: 'save', value: 500 - edit.value } as const;
    runBeforeResponse(route, async () => writes.push(...(await applyEdit(device, secondEdit))));
  }
  if (event === 'crash') {
    runBeforeResponse(route, async () => device.failStatements(/^commit/));
    await device.sync().catch(() => undefined);
    await device.restart();
  } else {
    await device.sync();
  }
  jest.restoreAllMocks();
  return writes;
}

const listAllRecords = (device: SyncDevice) =>
  Promise.all(RECORD_TYPES.map((type) => device.list(type)));

it.each([1, 2, 3])('converges on the latest write of every record with seed %i', async (seed) => {
  const email = createEmail();
  const devices: SyncDevice[] = [];
  while (devices.length < DEVICE_COUNT) devices.push(await createSignedInDevice(email));
  for (const device of devices) await device.setStoreMode('pro');
  const startTimeMs = Date.now();

  const writes: Write[] = [];
  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    const device = devices[step.deviceIndex]!;
    device.clock.setNow(new Date(startTimeMs + step.clockOffsetMs));
    writes.push(...(await runStep(device, step)));
  }
  for (const device of [...devices, ...devices]) await device.sync();

  const newDevice = await createSignedInDevice(email);
  for (const device of devices) {
    expect(await listAllRecords(device)).toEqual(await listAllRecords(newDevice));
    expect(await device.readStatus()).toMatchObject({
      pendingCount: 0,
      rejections: { totalCount: 0 },
    });
  }
  for (const { type, id } of writes) {
    const recordWrites = writes.filter((write) => write.type === type && write.id === id);
    const latestUpdatedAt = Math.max(...recordWrites.map(({ updatedAt }) => updatedAt));
    const latestWrites = recordWrites.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
    const finalRecord = (await newDevice.list(type)).find((record) => record.id === id) ?? null;
    expect(latestWrites.map(({ record }) => record)).toContainEqual(finalRecord);
  }
  expect(new Set(writes.map(({ type }) => type))).toEqual(new Set(RECORD_TYPES));
});
