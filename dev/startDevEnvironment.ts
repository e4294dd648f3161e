import { createStore, type StoreApi } from 'zustand';

import { migrateDatabase } from '../src/db/migrateDatabase';
import { deleteCredentials } from '../src/services/api/credentials';
import { getToday, type Clock } from '../src/services/clock';
import type { Network } from '../src/services/device/network';
import { createSettableNetwork } from '../src/services/device/settableNetwork';
import type { Services } from '../src/services/services';
import {
  formatDevOptions,
  omitAppliedOptions,
  parseDevOptions,
  type DevOptions,
} from './devOptions';
import type { Host } from './hosts/host';
import { loadSampleData } from './sampleData/loadSampleData';
import { createFakeStore } from './standIns/fakeStore';

const DEV_SERVER_PORT = 3000;

export interface DevEnvironment {
  services: Services;
  optionStore: StoreApi<DevOptions>;
  /** Applies `changes` to the running app and keeps them for the next start. */
  updateOptions(changes: DevOptions): Promise<void>;
  /** For the options that apply only at the start. */
  reloadWithOptions(changes: DevOptions): Promise<void>;
}

function addOfflineSwitch(deviceNetwork: Network, optionStore: StoreApi<DevOptions>): Network {
  const network = createSettableNetwork();
  const updateState = () =>
    network.setOnline(deviceNetwork.isOnline() && !optionStore.getState().offline);
  deviceNetwork.subscribe(updateState);
  optionStore.subscribe(updateState);
  updateState();
  return network;
}

export async function startDevEnvironment(host: Host): Promise<DevEnvironment> {
  const options = parseDevOptions(await host.readQuery(), new Date());
  const optionStore = createStore(() => options);
  const clock: Clock = {
    getNow: () => new Date(Date.now() + (optionStore.getState().clockOffsetMs ?? 0)),
  };
  const hostServices = host.createServices(clock, optionStore.getState);
  const { database, secureStore } = hostServices;
  const network = addOfflineSwitch(hostServices.network, optionStore);
  const billing = createFakeStore({ clock, network, secureStore });
  const { apiUrl = `http://${host.serverHostname}:${DEV_SERVER_PORT}` } = options;

  const getPersistentOptions = () => omitAppliedOptions(optionStore.getState());

  async function updateOptions(changes: DevOptions): Promise<void> {
    if (changes.store) await billing.setMode(changes.store);
    optionStore.setState(changes);
    await host.writeQuery(formatDevOptions(getPersistentOptions()));
  }

  if (options.sample) {
    await migrateDatabase(database);
    await loadSampleData(database, options.sample, getToday(clock));
    await deleteCredentials(secureStore);
    await billing.setMode('free');
  }
  await updateOptions(options);

  return {
    services: { ...hostServices, network, billing, apiUrl: apiUrl === 'none' ? null : apiUrl },
    optionStore,
    updateOptions,
    async reloadWithOptions(changes) {
      await host.writeQuery(formatDevOptions({ ...getPersistentOptions(), ...changes }));
      host.reloadApp();
    },
  };
}
