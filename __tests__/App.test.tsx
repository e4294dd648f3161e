import { fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedServices, mountApp, openScreen, renderApp } from './support/renderApp';

describe('App', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('opens the diary on Retry after a failed migration', async () => {
    const services = await createOnboardedServices();
    jest.spyOn(services.database, 'read').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    mountApp(services);
    await screen.findByText('Your diary couldn’t be opened');
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
  });

  it('shows a screen on Retry after its read has failed', async () => {
    const services = await createOnboardedServices();
    await renderApp(services);
    await screen.findByText('Nothing logged yet');
    jest.spyOn(services.database, 'read').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await openScreen('DayDetails', { date: '2027-01-01' });
    await screen.findByText('Something went wrong');
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('Nutrients')).toBeOnTheScreen();
  });
});
