import { act, screen, waitFor } from '@testing-library/react-native';

import { suggestRecipeName } from '../../../src/screens/Estimate/suggestRecipeName';
import { refreshEntitlement } from '../../../src/services/billing/entitlement';
import { buildIngredient } from '../../support/builders';
import type { TestServices } from '../../support/createTestServices';
import { provideScrollViewHandle } from '../../support/provideScrollViewHandle';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { listStoredRecords } from '../../support/storedRecords';
import { interceptRequests, respondToEstimate } from '../../support/sync/interceptRequests';
import { chooseOption, fillField, pressButton } from '../../support/userActions';

const DESCRIPTION_LABEL = 'What did you eat?';
const DESCRIPTION = 'lentil soup';
const DESTINATION = { date: '2027-01-13', meal: 'dinner' };

let services: TestServices;

provideScrollViewHandle();

async function submitFirstEstimate(): Promise<void> {
  await pressButton('Estimate');
  await pressButton('Send');
}

describe('EstimateScreen', () => {
  beforeEach(async () => {
    services = await createOnboardedServices({ store: 'pro', apiUrl: 'http://127.0.0.1' });
    await refreshEntitlement(services);
    await renderApp(services);
    await openScreen('Estimate', DESTINATION);
    await fillField(DESCRIPTION_LABEL, DESCRIPTION);
  });

  afterEach(() => jest.restoreAllMocks());

  it('saves an estimate recipe and logs it to the route’s date and meal', async () => {
    respondToEstimate({ ingredients: [buildIngredient()] });
    await submitFirstEstimate();

    await pressButton('Save recipe');
    await pressButton('Log it');
    await screen.findByLabelText('Amount');
    await pressButton('Add to Dinner');

    await screen.findByText(/added/);
    expect(await listStoredRecords(services, 'recipe')).toMatchObject([
      { name: 'Lentil soup', isEstimate: true, sourcePrompt: DESCRIPTION },
    ]);
    expect(await listStoredRecords(services, 'diaryEntry')).toMatchObject([
      { ...DESTINATION, isEstimate: true, kcal: 200 },
    ]);
  });

  it('marks an impossible row for review', async () => {
    respondToEstimate({ ingredients: [buildIngredient({ grams: 10 })] });

    await submitFirstEstimate();

    expect(await screen.findByText('Check its values')).toBeOnTheScreen();
  });

  it('sends nothing when the notice is declined', async () => {
    const requests = respondToEstimate({ ingredients: [] });

    await pressButton('Estimate');
    await pressButton('Cancel');

    expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('shows the notice only before the first request', async () => {
    const requests = respondToEstimate({ ingredients: [] });
    await submitFirstEstimate();
    await screen.findByText(/No food found/);

    await pressButton('Estimate');

    await waitFor(() => expect(requests).toHaveLength(2));
  });

  it.each([
    ['ab', 'Use at least 3 characters.'],
    ['a'.repeat(501), 'Use at most 500 characters.'],
  ])('refuses a description of the wrong length (%#)', async (text, expectedMessage) => {
    await fillField(DESCRIPTION_LABEL, text);

    await pressButton('Estimate');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    [504, 'estimator_timeout', 'Estimate failed, try again'],
    [402, 'pro_required', /couldn’t confirm your Pro/],
    [503, 'estimator_not_configured', /aren’t set up/],
  ])('explains status %i and keeps the description', async (status, code, expectedMessage) => {
    respondToEstimate({ error: { code } }, status);

    await submitFirstEstimate();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  });

  it('says that it needs a connection while offline', async () => {
    await act(async () => services.network.setOnline(false));

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('aborts the request on Cancel and keeps the description', async () => {
    const requests = interceptRequests('POST /estimate', () => new Promise(() => undefined));
    await submitFirstEstimate();
    await waitFor(() => expect(requests).toHaveLength(1));

    await pressButton('Cancel');

    expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
    expect(requests[0].signal.aborted).toBe(true);
  });

  it('sends only the photo, at most 1,024 px, and keeps it after a failure', async () => {
    const requests = respondToEstimate({}, 502);
    services.photos.queueResult({ status: 'picked', jpegBase64: 'AAAA' });
    await chooseOption('Photo');
    await pressButton('Choose a photo');

    await submitFirstEstimate();

    await screen.findByText('Estimate failed, try again');
    expect(services.photos.requests).toEqual([{ source: 'library', maxSidePx: 1024 }]);
    expect(await requests[0].json()).toEqual({ imageBase64: 'AAAA' });
    expect(screen.getByLabelText('Your meal photo')).toBeOnTheScreen();
  });

  it('offers Settings when the camera is denied', async () => {
    services.photos.queueResult({ status: 'denied' });
    await chooseOption('Photo');
    await pressButton('Take a photo');

    await pressButton('Open Settings');

    expect(services.links.systemSettingsOpenCount).toBe(1);
  });
});

it.each([
  ['soup\nand bread', 'Soup and bread'],
  ['chicken, '.repeat(20).trim(), 'Chicken, chicken, chicken, chicken, chicken, chicken'],
  [null, 'Meal from a photo'],
])('suggests a recipe name for %j', (description, expectedName) => {
  expect(suggestRecipeName(description)).toBe(expectedName);
});
