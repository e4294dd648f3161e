import { listTargetSets } from '../../../src/db/repositories/targetSets';
import { ProRequiredError, refreshEntitlement } from '../../../src/services/billing/entitlement';
import {
  acceptSuggestion,
  dismissSuggestion,
  restoreSuggestion,
} from '../../../src/services/coach/suggestions';
import { buildProfile, buildTargetSet, TODAY } from '../../support/builders';
import {
  createCoachServices,
  listDatesUpTo,
  refreshCoach,
  seedFlatDays,
} from '../../support/coachData';
import { findStoredTargetSet, storeRecords } from '../../support/storedRecords';

/** 1,560 kcal is pending against a target of 2,000. */
async function createPendingServices(options = {}) {
  const services = await createCoachServices({ store: 'pro', ...options });
  await refreshEntitlement(services);
  await seedFlatDays(services, 21);
  await refreshCoach(services);
  return services;
}

const readAdvice = async (services) => (await refreshCoach(services)).advice;

function changeTarget(services, overrides) {
  const createdAt = `${TODAY}T23:00:00.000Z`;
  const targetSet = buildTargetSet({ effectiveFrom: TODAY, createdAt, ...overrides });
  return storeRecords(services, 'targetSet', [targetSet]);
}

describe('a free user with 21 flat days', () => {
  it.each(listDatesUpTo('2027-01-17', 7))(
    'on %s sees a suggestion but cannot accept it',
    async (date) => {
      const services = await createPendingServices({ now: `${date}T08:30`, store: 'free' });

      await expect(acceptSuggestion(services)).rejects.toThrow(ProRequiredError);

      expect(await refreshCoach(services)).toMatchObject({
        estimate: { expenditureKcal: 2000 },
        advice: { status: 'pending', recommendation: { targets: { kcal: 1560 } }, daysLeft: 14 },
        currentTargets: { kcal: 2000 },
      });
    },
  );
});

describe('acceptSuggestion', () => {
  it('creates a coach TargetSet that is effective from today', async () => {
    const services = await createPendingServices();
    await acceptSuggestion(services);
    expect(await findStoredTargetSet(services, TODAY)).toMatchObject({
      kcal: 1560,
      origin: 'coach',
    });
    expect(await findStoredTargetSet(services, '2027-01-13')).toMatchObject({ kcal: 2000 });
  });

  it('supersedes a target that a faster clock created today', async () => {
    const services = await createPendingServices();
    await changeTarget(services, { kcal: 2500 });
    await acceptSuggestion(services);
    expect((await findStoredTargetSet(services, TODAY)).kcal).toBe(1560);
  });

  it('creates one TargetSet when it is called twice', async () => {
    const services = await createPendingServices();
    await Promise.all([acceptSuggestion(services), acceptSuggestion(services)]);
    expect(await services.database.read(listTargetSets)).toHaveLength(2);
  });

  it('does not suggest again that week after a manual change of the target', async () => {
    const services = await createPendingServices();
    await acceptSuggestion(services);
    await changeTarget(services, { kcal: 1800 });
    expect((await readAdvice(services)).status).toBe('accepted');
  });

  it('suggests again that week after a change of the goal', async () => {
    const services = await createPendingServices();
    await acceptSuggestion(services);
    await storeRecords(services, 'profile', [buildProfile({ goal: 'gain' })]);
    expect(await readAdvice(services)).toMatchObject({
      status: 'pending',
      recommendation: { targets: { kcal: 2440 } },
    });
  });

  it('is on target in the next week', async () => {
    const services = await createPendingServices();
    await acceptSuggestion(services);
    services.clock.advanceDays(4);
    expect((await readAdvice(services)).status).toBe('onTarget');
  });
});

describe('a pending suggestion', () => {
  it('is withdrawn when the target comes within 50 kcal', async () => {
    const services = await createPendingServices();
    await changeTarget(services, { kcal: 1600 });
    expect((await readAdvice(services)).status).toBe('onTarget');
  });

  it('counts as accepted when another device accepted a different figure this week', async () => {
    const services = await createPendingServices();
    await changeTarget(services, { kcal: 1680, origin: 'coach' });
    expect((await readAdvice(services)).status).toBe('accepted');
  });

  it("is replaced by the next week's", async () => {
    const services = await createPendingServices();
    services.clock.advanceDays(4);
    expect(await readAdvice(services)).toMatchObject({
      recommendation: { weekStart: '2027-01-18' },
      daysLeft: 14,
    });
  });

  it.each([
    [13, 'pending'],
    [14, 'expired'],
  ])('after %i days without logging is %s', async (dayCount, expectedStatus) => {
    const services = await createPendingServices();
    services.clock.advanceDays(dayCount);
    expect(await refreshCoach(services)).toMatchObject({
      estimate: { confidence: 'low' },
      advice: { status: expectedStatus },
    });
  });

  it('cannot be accepted once it has expired', async () => {
    const services = await createPendingServices();
    services.clock.advanceDays(14);
    expect(await acceptSuggestion(services)).toBeNull();
  });

  it('follows a change of the goal in a week without an estimate', async () => {
    const services = await createPendingServices();
    services.clock.advanceDays(13);
    await storeRecords(services, 'profile', [buildProfile({ goal: 'gain' })]);
    expect(await acceptSuggestion(services)).toMatchObject({ kcal: 2440 });
  });
});

describe('a dismissed suggestion', () => {
  it.each([
    ['stays dismissed until Sunday', 3, 'dismissed'],
    ['is followed by a new one on Monday', 4, 'pending'],
  ])('%s', async (_, dayCount, expectedStatus) => {
    const services = await createPendingServices();
    await dismissSuggestion(services);
    services.clock.advanceDays(dayCount);
    expect((await readAdvice(services)).status).toBe(expectedStatus);
  });

  it('is pending again when it is restored', async () => {
    const services = await createPendingServices();
    await dismissSuggestion(services);
    await restoreSuggestion(services);
    expect((await readAdvice(services)).status).toBe('pending');
  });
});
