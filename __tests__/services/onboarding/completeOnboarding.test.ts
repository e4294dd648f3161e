import { readLocalValue } from '../../../src/db/repositories/localValues';
import {
  completeOnboarding,
  type OnboardingAnswers,
} from '../../../src/services/onboarding/completeOnboarding';
import { SETTINGS, updateSettings } from '../../../src/services/settings/settings';
import { buildProfile, buildWeighIn, TODAY } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { listStoredRecords, listStoredVersions, storeRecords } from '../../support/storedRecords';

const ANSWERS: OnboardingAnswers = {
  profile: buildProfile(),
  weightKg: 80,
  unitSystem: 'imperial',
  origin: 'preset',
  targets: { kcal: 2000, proteinG: 150, carbsG: 200, fatG: 67 },
};

describe('completeOnboarding', () => {
  it('saves the profile, a weigh-in and the targets for today', async () => {
    const services = await createTestServices();

    await completeOnboarding(services, ANSWERS);

    expect(await listStoredRecords(services, 'profile')).toEqual([buildProfile()]);
    expect(await listStoredRecords(services, 'weighIn')).toMatchObject([{ date: TODAY, kg: 80 }]);
    expect(await listStoredRecords(services, 'targetSet')).toMatchObject([
      { ...ANSWERS.targets, origin: 'preset', effectiveFrom: TODAY },
    ]);
  });

  it('saves the unit system and keeps the theme', async () => {
    const services = await createTestServices();
    await updateSettings(services, { theme: 'dark' });

    await completeOnboarding(services, ANSWERS);

    expect(
      await services.database.read((connection) => readLocalValue(connection, SETTINGS)),
    ).toEqual({ unitSystem: 'imperial', theme: 'dark' });
  });

  it("gives the weigh-in the earliest updatedAt, so another device's wins", async () => {
    const services = await createTestServices();

    await completeOnboarding(services, ANSWERS);

    expect(await listStoredVersions(services)).toContainEqual(
      expect.objectContaining({ type: 'weighIn', updatedAt: 0 }),
    );
  });

  it.each([
    [80.05, 80.05],
    [80.1, 80],
  ])('stores for an imported weigh-in of %d kg today: %d kg', async (importedKg, expectedKg) => {
    const services = await createTestServices();
    await storeRecords(services, 'weighIn', [buildWeighIn({ date: TODAY, kg: importedKg })]);

    await completeOnboarding(services, ANSWERS);

    expect(await listStoredRecords(services, 'weighIn')).toMatchObject([{ kg: expectedKg }]);
  });

  it('saves nothing when one write fails', async () => {
    const services = await createTestServices();
    const targets = { ...ANSWERS.targets, kcal: -1 };

    await expect(completeOnboarding(services, { ...ANSWERS, targets })).rejects.toThrow();

    expect(await listStoredVersions(services)).toEqual([]);
  });
});
