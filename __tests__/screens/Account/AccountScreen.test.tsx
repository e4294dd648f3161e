import { runInThisContext } from 'node:vm';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { listTargetSets } from '../../../src/db/repositories/targetSets';
import { signOut } from '../../../src/services/account/signOut';
import { callApi } from '../../../src/services/api/callApi';
import { createAccountBilling } from '../../../src/services/billing/accountBilling';
import { isPro } from '../../../src/services/billing/entitlement';
import { buildProfile, buildTargetSet } from '../../support/builders';
import type { TestServices } from '../../support/createTestServices';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { fetchLatestCode } from '../../support/sync/startTestServer';
import { createEmail } from '../../support/sync/syncDevice';
import { chooseOption, fillField, pressButton } from '../../support/userActions';

const { createSignedInDevice, getServer } = setUpTestServer();

let email: string;
let services: TestServices;

beforeAll(() => {
  // Expo's fetch needs its native module, so these tests use Node's.
  globalThis.fetch = runInThisContext('fetch');
});

beforeEach(async () => {
  email = createEmail();
  services = await createOnboardedServices({ apiUrl: getServer().apiUrl });
});

async function openAccount(): Promise<void> {
  await renderApp(services);
  await openScreen('Account');
}

async function requestCode(typedEmail = email): Promise<void> {
  await fillField('Email', typedEmail);
  await pressButton('Send code');
}

async function signIn(formatCode = (code: string) => code): Promise<void> {
  await requestCode();
  const codeInput = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(codeInput, formatCode(await fetchLatestCode(getServer().apiUrl, email)));
}

async function openSignedInAccount(): Promise<void> {
  await openAccount();
  await signIn();
  await screen.findByText('Backup is up to date');
}

it('offers backup files in a build without a server', async () => {
  services = await createOnboardedServices();

  await openAccount();

  expect(await screen.findByRole('button', { name: 'Go to backup files' })).toBeOnTheScreen();
});

it('shows an error under an invalid address and keeps it', async () => {
  await openAccount();

  await requestCode('sam@');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@');
});

it('signs in as soon as a sentence with the code is pasted', async () => {
  await openAccount();

  await signIn((code) => `Your code is ${code.slice(0, 3)} ${code.slice(3)}.`);

  expect(await screen.findByText('Backup is up to date')).toBeOnTheScreen();
});

it('accepts a code typed in Arabic-Indic digits', async () => {
  await openAccount();

  await signIn((code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit))));

  expect(await screen.findByText('Backup is up to date')).toBeOnTheScreen();
});

it("opens at start while the choice about another account's diary is open", async () => {
  const device = await createSignedInDevice(createEmail());
  await device.save('profile', buildProfile());
  await device.save('targetSet', buildTargetSet());
  await signOut(device.services);
  await device.signIn(email);

  await renderApp({ ...services, ...device.services });

  expect(await screen.findByText('This phone has another diary')).toBeOnTheScreen();
});

it('accepts the right code pasted after a wrong one', async () => {
  await openAccount();
  await signIn((code) => (code === '000000' ? '111111' : '000000'));
  await screen.findByText(/That code is wrong or has expired/);

  const codeInput = screen.getByLabelText('6-digit code');
  fireEvent.changeText(
    codeInput,
    codeInput.props.value + (await fetchLatestCode(getServer().apiUrl, email)),
  );

  expect(await screen.findByText('Backup is up to date')).toBeOnTheScreen();
});

it('allows a new code after 60 seconds', async () => {
  await openAccount();
  await requestCode();
  await screen.findByText('Send a new code in 60 s');
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  services.clock.advanceMs(60_000);

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

it('says that sync is unavailable while offline', async () => {
  await openSignedInAccount();

  act(() => services.network.setOnline(false));

  expect(await screen.findByText('Sync unavailable')).toBeOnTheScreen();
});

it('syncs on resume, and asks to sign in again after a 401', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  await openSignedInAccount();
  await act(() => callApi(services, (client) => client.POST('/auth/logout')));

  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

it('keeps the targets of this phone when the user chooses them', async () => {
  const oldDevice = await createSignedInDevice(email);
  await oldDevice.save('profile', buildProfile());
  await oldDevice.save('targetSet', buildTargetSet({ kcal: 1800, effectiveFrom: '2027-01-05' }));
  await oldDevice.sync();
  await openAccount();
  await signIn();

  await chooseOption(/From this phone/);
  await pressButton('Keep these targets');

  await screen.findByText('Backup is up to date');
  await waitFor(async () =>
    expect((await services.database.read(listTargetSets))[0]?.kcal).toBe(2100),
  );
});

describe("with the release build's billing", () => {
  beforeEach(() => {
    services = { ...services, billing: { ...services.billing, ...createAccountBilling(services) } };
  });

  it('unlocks granted Pro when the user signs in from the Paywall', async () => {
    await createSignedInDevice(email);
    await getServer().runCommand('grantPro', email);
    await renderApp(services);
    await openScreen('Paywall', {});

    await pressButton('Sign in');
    await signIn();
    await screen.findByText('Backup is up to date');
    await pressButton('Back');

    expect(await screen.findByText(/You have Pro/)).toBeOnTheScreen();
  });

  it('unlocks Pro that was granted after the sign-in when the user checks the account', async () => {
    await openSignedInAccount();
    await openScreen('Paywall', {});
    await screen.findByRole('button', { name: 'Check my account' });
    await getServer().runCommand('grantPro', email);

    await pressButton('Check my account');

    await waitFor(async () => expect(await isPro(services)).toBe(true));
  });
});
