import { createOnboardedServices, renderApp } from './renderApp';
import { storeRecords } from './storedRecords';

/** Renders the app on Today. `recordsByType` maps a record type to the records to store first. */
export async function renderDiary(recordsByType = {}, serviceOptions = {}) {
  const services = await createOnboardedServices(serviceOptions);
  for (const [type, records] of Object.entries(recordsByType)) {
    await storeRecords(services, type, records);
  }
  await renderApp(services);
  return services;
}
