import { waitFor } from '@testing-library/react-native';

import { updateSettings } from '../../src/services/settings/settings';
import { createOnboardedServices, renderApp } from '../support/renderApp';

describe('NativeAppearance', () => {
  it('passes each change of the theme setting to the system', async () => {
    const services = await createOnboardedServices();
    await updateSettings(services, { theme: 'dark' });
    await renderApp(services);
    expect(services.appearance.colorScheme).toBe('dark');

    await updateSettings(services, { theme: 'system' });
    await waitFor(() => expect(services.appearance.colorScheme).toBe('system'));
  });
});
