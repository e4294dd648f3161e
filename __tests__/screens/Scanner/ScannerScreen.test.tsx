import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_BARCODES } from '../../../dev/standIns/sampleProducts';
import { listSavedFoods } from '../../../src/db/repositories/foods';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { createScreenCallback } from '../../../src/navigation/screenCallback';
import type { ScannedCode } from '../../../src/services/device/camera';
import { saveFood } from '../../../src/services/foods/saveFood';
import type { ProductResult } from '../../../src/services/openFoodFacts/results';
import { setToday } from '../../../src/stores/dateStore';
import { buildFood } from '../../support/builders';
import type { TestServices } from '../../support/createTestServices';
import { emitAppState, mockAppState } from '../../support/emitAppState';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { listStoredRecords } from '../../support/storedRecords';
import { pressButton, scanCode } from '../../support/userActions';

const { oatDrink, missingEnergy, unknown } = SAMPLE_BARCODES;
const OAT_DRINK = expect.objectContaining({ name: 'Oat drink' });

let services: TestServices;
let onFood: jest.Mock;

function openScanner(): Promise<void> {
  return openScreen('Scanner', { onFood: createScreenCallback(onFood) });
}

function listRouteNames(): string[] {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

beforeEach(async () => {
  services = await createOnboardedServices();
  onFood = jest.fn();
  mockAppState();
  await renderApp(services);
});

describe('scanning a barcode', () => {
  it('finds the food saved as 036000291452 when 0036000291452 is scanned', async () => {
    await openScreen('FoodEditor', { draft: buildFood({ barcode: '036000291452' }) });
    await pressButton('Save');
    await screen.findByText('Lentil stew saved');

    await openScanner();
    await scanCode(services, '0036000291452');

    const [savedFood] = await services.database.read(listSavedFoods);
    await waitFor(() => expect(onFood).toHaveBeenCalledWith(savedFood));
  });

  it('sends one request and opens one screen for the same code in 20 frames', async () => {
    const readProduct = jest.spyOn(services.openFoodFacts, 'readProduct');
    await openScanner();
    await scanCode(services, unknown, 20);

    expect(await screen.findByDisplayValue(unknown)).toBeOnTheScreen();
    expect(readProduct).toHaveBeenCalledTimes(1);
    expect(services.haptics.impactCount).toBe(1);
    expect(listRouteNames()).toEqual(['Tabs', 'FoodEditor']);
  });

  it('scans again after going back', async () => {
    await openScanner();
    await scanCode(services, unknown);
    await pressButton('Back');
    await openScanner();
    await scanCode(services, oatDrink);

    await waitFor(() => expect(onFood).toHaveBeenCalledWith(OAT_DRINK));
  });

  it('creates one food and three entries for one barcode logged on three days', async () => {
    for (const date of ['2027-01-15', '2027-01-16', '2027-01-17']) {
      services.clock.setNow(`${date}T08:30`);
      await act(async () => setToday(date));
      await pressButton('Scan');
      await scanCode(services, oatDrink);
      await screen.findByText('46 kcal per 100 ml', { exact: false });
      await pressButton(/^Add to Breakfast$/);
    }

    const entries = await listStoredRecords(services, 'diaryEntry');
    expect(new Set(entries.map(({ date }) => date)).size).toBe(3);
    expect(await services.database.read(listSavedFoods)).toHaveLength(1);
  });

  it('finds a saved product offline', async () => {
    await saveFood(services, buildFood({ name: 'Oat drink', barcode: oatDrink }));
    await act(async () => services.network.setOnline(false));
    await openScanner();
    await scanCode(services, oatDrink);

    await waitFor(() => expect(onFood).toHaveBeenCalledWith(OAT_DRINK));
  });

  it('offers 165 kcal for review when the product has no energy', async () => {
    await openScanner();
    await scanCode(services, missingEnergy);

    expect(await screen.findByLabelText('Calories')).toHaveDisplayValue('165');
    expect(screen.getByText(/worked them out from the macros/)).toBeOnTheScreen();
  });

  it('ignores a lookup that finishes after the scanner was closed', async () => {
    let finishRead: (result: ProductResult) => void;
    const read = new Promise<ProductResult>((resolve) => (finishRead = resolve));
    jest.spyOn(services.openFoodFacts, 'readProduct').mockReturnValue(read);
    await openScanner();
    await scanCode(services, unknown);
    await pressButton('Close');

    await act(async () => finishRead({ status: 'not_found' }));

    expect(listRouteNames()).toEqual(['Tabs']);
  });
});

describe('scanning another code', () => {
  it('passes a Trendplate QR code to the import preview', async () => {
    const payloadText = '{"version":1,"type":"recipe","data":{}}';
    await openScanner();
    await scanCode(services, payloadText);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ImportPreview',
      params: { payloadText },
    });
  });

  it.each<[ScannedCode, RegExp]>([
    [{ format: 'qr', value: 'https://example.com' }, /isn’t a Trendplate recipe/],
    [{ format: 'qr', value: '{"type":"ticket"}' }, /isn’t a Trendplate recipe/],
    [{ format: 'ean-13', value: null }, /couldn’t be read/],
  ])('explains %j and keeps scanning', async (code, message) => {
    await openScanner();
    await scanCode(services, code);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.camera.findProps()?.isActive).toBe(true);
  });
});

describe('the camera', () => {
  it('turns the torch on', async () => {
    await openScanner();
    await pressButton('Turn the torch on');

    expect(services.camera.findProps()?.isTorchOn).toBe(true);
  });

  it('stops while another screen is in front', async () => {
    await openScanner();
    await openScreen('MyFoods');

    await waitFor(() => expect(services.camera.findProps()?.isActive).toBe(false));
  });

  it('stops in the background and restarts on resume', async () => {
    await openScanner();
    await waitFor(() => expect(services.camera.findProps()?.isActive).toBe(true));

    await emitAppState('background');
    expect(services.camera.findProps()?.isActive).toBe(false);

    await emitAppState('active');
    expect(services.camera.findProps()?.isActive).toBe(true);
  });

  it('starts on the return from Settings once access is granted', async () => {
    services.camera.setAccess('denied');
    await openScanner();
    await pressButton('Open Settings');
    services.camera.setAccess('granted');

    await emitAppState('active');

    await waitFor(() => expect(services.camera.findProps()?.isActive).toBe(true));
  });

  it('does not request access again on a resume that is not from Settings', async () => {
    services.camera.setAccess('denied');
    await openScanner();
    await screen.findByRole('button', { name: 'Open Settings' });
    const requestAccess = jest.spyOn(services.camera, 'requestAccess');

    await emitAppState('active');

    expect(requestAccess).not.toHaveBeenCalled();
  });

  it('offers Settings when access is denied', async () => {
    services.camera.setAccess('denied');
    await openScanner();
    await pressButton('Open Settings');

    expect(services.links.systemSettingsOpenCount).toBe(1);
  });

  it('is replaced by a typed barcode on a device without one', async () => {
    services.camera.setAccess('no_camera');
    await openScanner();
    await screen.findByText('No camera found');
    await pressButton('Type the barcode');
    fireEvent.changeText(screen.getByLabelText('Barcode'), oatDrink);
    await pressButton('Look up');

    await waitFor(() => expect(onFood).toHaveBeenCalledWith(OAT_DRINK));
  });

  it('restarts with Retry after an error', async () => {
    await openScanner();
    await act(async () => services.camera.emitError(new Error('The camera is in use.')));
    await pressButton('Retry');

    expect(services.camera.findProps()?.isActive).toBe(true);
  });
});
