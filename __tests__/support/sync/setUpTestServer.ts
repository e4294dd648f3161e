import { createSyncDevice, type SyncDevice } from './syncDevice';
import { startTestServer, type TestServer } from './startTestServer';

const START_TIMEOUT_MS = 120_000;

/** Runs one real server for the calling test file. */
export function setUpTestServer() {
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer();
  }, START_TIMEOUT_MS);
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => server.stop());

  async function createSignedInDevice(email: string): Promise<SyncDevice> {
    const device = await createSyncDevice(server.apiUrl);
    await device.signIn(email);
    await device.sync();
    return device;
  }

  return {
    getServer: () => server,
    createDevice: () => createSyncDevice(server.apiUrl),
    /** The device has finished its first sync. */
    createSignedInDevice,
  };
}
