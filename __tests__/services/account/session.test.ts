import { deleteAllRows } from '../../../src/db/deleteAllRows';
import { requestSignInCode, signIn } from '../../../src/services/account/signIn';
import { discardOrphanedCredentials, signOut } from '../../../src/services/account/signOut';
import { callApi } from '../../../src/services/api/callApi';
import {
  deleteCredentials,
  readCredentials,
  writeCredentials,
} from '../../../src/services/api/credentials';
import { createAccountBilling } from '../../../src/services/billing/accountBilling';
import { INITIAL_SYNC_STATE } from '../../../src/services/sync/syncState';
import { buildWeighIn } from '../../support/builders';
import {
  dropResponse,
  interceptRequests,
  runBeforeResponse,
} from '../../support/sync/interceptRequests';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { fetchLatestCode } from '../../support/sync/startTestServer';
import { createEmail, type SyncDevice } from '../../support/sync/syncDevice';

const { createDevice, createSignedInDevice, getServer } = setUpTestServer();

let email: string;
let device: SyncDevice;

beforeEach(async () => {
  email = createEmail();
  device = await createSignedInDevice(email);
});

const revokeToken = () => callApi(device.services, (client) => client.POST('/auth/logout'));

async function saveOnOtherDevice(): Promise<void> {
  const otherDevice = await createSignedInDevice(email);
  await otherDevice.save('weighIn', buildWeighIn());
  await otherDevice.sync();
}

async function eraseDevice(): Promise<void> {
  await signOut(device.services);
  await device.services.database.write(deleteAllRows);
}

describe('signIn', () => {
  it('stays signed out after a wrong code', async () => {
    const { services, readStatus } = await createDevice();
    await requestSignInCode(services, email);
    const wrongCode =
      (await fetchLatestCode(services.apiUrl, email)) === '000000' ? '111111' : '000000';

    expect(await signIn(services, email, wrongCode)).toEqual({
      ok: false,
      failure: { kind: 'invalid_code' },
    });
    expect((await readStatus()).state.session).toBeNull();
  });

  it('reports how long to wait after too many code requests', async () => {
    for (let requestCount = 1; requestCount < 5; requestCount++)
      await requestSignInCode(device.services, email);

    expect(await requestSignInCode(device.services, email)).toEqual({
      ok: false,
      failure: { kind: 'rate_limited', retryAfterSeconds: expect.any(Number) },
    });
  });

  it('keeps the token out of the database', async () => {
    const credentials = await readCredentials(device.services.secureStore);

    expect(JSON.stringify(await device.readStatus())).not.toContain(credentials?.token);
  });
});

describe('signOut', () => {
  it('keeps the records and removes the token while offline', async () => {
    await device.save('weighIn', buildWeighIn());
    device.services.network.setOnline(false);

    await signOut(device.services);

    expect(await device.list('weighIn')).toHaveLength(1);
    expect(await readCredentials(device.services.secureStore)).toBeNull();
    expect(await device.sync()).toEqual({ status: 'skipped' });
  });

  it('revokes the token on the server', async () => {
    const credentials = await readCredentials(device.services.secureStore);
    const revocation = new Promise((resolve) =>
      runBeforeResponse('POST /auth/logout', async () => resolve(null)),
    );

    await signOut(device.services);
    await revocation;

    const result = await callApi(device.services, (client) => client.GET('/sync'), {
      token: credentials?.token,
    });
    expect(result).toEqual({ ok: false, failure: { kind: 'unauthorized' } });
  });

  it('uploads what was written while signed out after the next sign-in', async () => {
    await signOut(device.services);
    await device.save('weighIn', buildWeighIn());

    await device.signIn(email);
    await device.sync();

    expect(await device.listServerRecords()).toHaveLength(1);
  });

  it('discards a response that arrives after the device was erased', async () => {
    await saveOnOtherDevice();
    runBeforeResponse('GET /sync', eraseDevice);

    expect(await device.sync()).toEqual({ status: 'skipped' });
    expect(await device.list('weighIn')).toEqual([]);
    expect((await device.readStatus()).state).toEqual(INITIAL_SYNC_STATE);
  });

  it('discards a response that arrives after the same user signed in again', async () => {
    await saveOnOtherDevice();
    await device.sync();
    runBeforeResponse('GET /sync', () => eraseDevice().then(() => device.signIn(email)));
    await device.sync();

    await device.sync();

    expect(await device.list('weighIn')).toHaveLength(1);
  });
});

describe('an invalid session', () => {
  it('ends on a 401, and keeps the pending records', async () => {
    await device.save('weighIn', buildWeighIn());
    await revokeToken();

    await device.sync();

    expect(await device.readStatus()).toMatchObject({
      state: { session: null, expiredSessionEmail: email },
      pendingCount: 1,
    });
    expect(await readCredentials(device.services.secureStore)).toBeNull();
  });

  it('does not end the session that replaced it', async () => {
    await revokeToken();
    runBeforeResponse('GET /sync', () => signOut(device.services).then(() => device.signIn(email)));
    await device.sync();

    expect(await device.sync()).toEqual({ status: 'synced' });
  });

  it('ends when the database was restored without its token', async () => {
    await deleteCredentials(device.services.secureStore);

    await device.sync();

    expect((await device.readStatus()).state).toMatchObject({
      session: null,
      expiredSessionEmail: email,
    });
  });

  it("uploads nothing with another account's token", async () => {
    const otherDevice = await createSignedInDevice(createEmail());
    await writeCredentials(
      device.services.secureStore,
      (await readCredentials(otherDevice.services.secureStore))!,
    );
    await device.save('weighIn', buildWeighIn());
    const requests = interceptRequests('POST /sync');

    await device.sync();

    expect(requests).toEqual([]);
  });

  it('removes a token that remains after a reinstall', async () => {
    await device.services.database.write(deleteAllRows);

    await discardOrphanedCredentials(device.services);

    expect(await readCredentials(device.services.secureStore)).toBeNull();
  });
});

describe('createAccountBilling', () => {
  it('reports the Pro that an operator granted, until sign-out', async () => {
    const billing = createAccountBilling(device.services);
    expect(await billing.getEntitlement()).toMatchObject({ pro: false });

    await getServer().runCommand('grantPro', email);
    expect(await billing.restore()).toMatchObject({ pro: true, expiresAt: expect.any(String) });

    await signOut(device.services);
    expect(await billing.getEntitlement()).toMatchObject({ pro: false });
  });

  it('reports the free tier for a revoked token', async () => {
    await revokeToken();

    expect(await createAccountBilling(device.services).getEntitlement()).toMatchObject({
      pro: false,
    });
  });

  it('rejects when the server cannot be reached, so the cached entitlement holds', async () => {
    interceptRequests('GET /entitlement', dropResponse);

    await expect(createAccountBilling(device.services).getEntitlement()).rejects.toThrow(
      'unavailable',
    );
  });

  it('rejects a 200 response that is not an entitlement', async () => {
    interceptRequests('GET /entitlement', async () => Response.json({ status: 'ok' }));

    await expect(createAccountBilling(device.services).getEntitlement()).rejects.toThrow('pro');
  });

  it('reports the store as unavailable', async () => {
    await expect(createAccountBilling(device.services).getProducts()).rejects.toThrow('no store');
  });
});
