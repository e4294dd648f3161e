import { profileSchema } from '../../../src/domain/records/profile';
import { updateProfile } from '../../../src/services/profile/updateProfile';
import { buildProfile } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { listStoredRecords, storeRecords } from '../../support/storedRecords';

const ANSWERS = profileSchema.omit({ id: true, goalWeightKg: true }).parse(buildProfile());

async function createServicesWithProfile() {
  const services = await createTestServices();
  await storeRecords(services, 'profile', [buildProfile({ goalWeightKg: 75 })]);
  return services;
}

describe('updateProfile', () => {
  it('saves the answers and keeps the goal weight', async () => {
    const services = await createServicesWithProfile();

    await updateProfile(services, { ...ANSWERS, goal: 'gain' });

    expect(await listStoredRecords(services, 'profile')).toMatchObject([
      { goal: 'gain', goalWeightKg: 75 },
    ]);
  });

  it.each([
    [{ sex: 'female' }, true],
    [{ birthYear: 1980 }, true],
    [{ heightCm: 170 }, true],
    [{ activity: 1.2 }, true],
    [{ goal: 'maintain' }, true],
    [{ goalRatePctPerWeek: 1 }, false],
    [{}, false],
  ] as const)('reports for %j: affectsTargets=%s', async (changes, affectsTargets) => {
    const services = await createServicesWithProfile();

    expect(await updateProfile(services, { ...ANSWERS, ...changes })).toEqual({ affectsTargets });
  });
});
