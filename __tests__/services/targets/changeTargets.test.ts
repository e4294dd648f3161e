import type { Services } from '../../../src/services/services';
import { changeTargets } from '../../../src/services/targets/changeTargets';
import { buildTargetSet } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { findStoredTargetSet, listStoredRecords, storeRecords } from '../../support/storedRecords';

const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const TARGETS = { kcal: 2000, proteinG: 149.6, carbsG: 200, fatG: 67 };

async function createServicesOnFriday() {
  const services = await createTestServices({ now: `${FRIDAY}T09:00` });
  await storeRecords(services, 'targetSet', [buildTargetSet({ ...TARGETS, origin: 'coach' })]);
  return services;
}

function changeKcal(services: Services, kcal: number) {
  return changeTargets(services, { targets: { ...TARGETS, kcal }, origin: 'custom' });
}

describe('changeTargets', () => {
  it('keeps the old target on Thursday after a change on Friday', async () => {
    const services = await createServicesOnFriday();

    await changeKcal(services, 1800);

    expect(await findStoredTargetSet(services, THURSDAY)).toMatchObject({ kcal: 2000 });
    expect(await findStoredTargetSet(services, FRIDAY)).toMatchObject({
      kcal: 1800,
      origin: 'custom',
    });
  });

  it('applies the later of two changes in the same millisecond', async () => {
    const services = await createServicesOnFriday();

    await changeKcal(services, 1800);
    await changeKcal(services, 1900);

    expect(await findStoredTargetSet(services, FRIDAY)).toMatchObject({ kcal: 1900 });
  });

  it('adds no set when the figures differ only by rounding', async () => {
    const services = await createServicesOnFriday();
    const targets = { ...TARGETS, proteinG: 150 };

    expect(await changeTargets(services, { targets, origin: 'custom' })).toBe('unchanged');
    expect(await listStoredRecords(services, 'targetSet')).toHaveLength(1);
  });
});
