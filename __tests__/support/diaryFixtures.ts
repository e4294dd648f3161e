import { saveRecords } from '../../src/db/recordWrites';
import { listEntriesByDate } from '../../src/db/repositories/diaryEntries';
import { createOnboardedServices, renderApp } from './renderApp';

/** Renders the app on Today. `recordsByType` maps a record type to the records to store first. */
export async function renderDiary(recordsByType = {}, serviceOptions = {}) {
  const services = await createOnboardedServices(serviceOptions);
  await services.database.write(async (transaction) => {
    for (const [type, records] of Object.entries(recordsByType)) {
      await saveRecords(transaction, type, records);
    }
  });
  await renderApp(services);
  const readEntries = (date = '2027-01-14') =>
    services.database.read((connection) => listEntriesByDate(connection, date));
  return { services, readEntries };
}
