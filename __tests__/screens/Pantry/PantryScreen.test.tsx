import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { StoreMode } from '../../../dev/standIns/fakeStore';
import { SAMPLE_BARCODES } from '../../../dev/standIns/sampleProducts';
import type { PantryItem } from '../../../src/domain/records/pantryItem';
import { refreshEntitlement } from '../../../src/services/billing/entitlement';
import { buildFood, buildPantryItem } from '../../support/builders';
import type { TestServices } from '../../support/createTestServices';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { listStoredRecords, storeRecords } from '../../support/storedRecords';
import { fillField, pressButton, runRowAction, scanCode } from '../../support/userActions';

const FOOD = buildFood({ barcode: SAMPLE_BARCODES.unknown });
const ITEM = buildPantryItem({ foodId: FOOD.id, packSize: 500, packsInStock: 4 / 3 });
const ITEM_STOCK = '6.7 servings left · 2 packs';

let services: TestServices;

async function openPantry(store: StoreMode, pantryItems: PantryItem[]): Promise<void> {
  services = await createOnboardedServices({ store });
  await refreshEntitlement(services);
  await storeRecords(services, 'food', [FOOD]);
  await storeRecords(services, 'pantryItem', pantryItems);
  await renderApp(services);
  await openScreen('Pantry');
}

async function scanProduct(barcode: string): Promise<void> {
  await pressButton('Scan a product');
  await scanCode(services, barcode);
}

describe('PantryScreen', () => {
  it('adds a scanned product with its pack filled in', async () => {
    await openPantry('pro', []);
    await screen.findByText('Your pantry is empty');

    await scanProduct(SAMPLE_BARCODES.oatDrink);
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Oat drink/ })).toHaveTextContent(
      /1,000 ml4 servings left/,
    );
  });

  it('adds a pack in one tap when a listed food is scanned, and undoes it', async () => {
    await openPantry('pro', [ITEM]);

    await scanProduct(SAMPLE_BARCODES.unknown);
    await pressButton('Add a 500 g pack');
    await screen.findByText('11.7 servings left · 3 packs');
    await pressButton('Undo');

    expect(await screen.findByText(ITEM_STOCK)).toBeOnTheScreen();
  });

  it('deletes a row and restores it with Undo', async () => {
    await openPantry('pro', [ITEM]);
    await runRowAction(/Lentil stew/, 'delete');
    await screen.findByText('Your pantry is empty');

    await pressButton('Undo');

    expect(await screen.findByText(ITEM_STOCK)).toBeOnTheScreen();
  });

  it('is locked for a free user without items', async () => {
    await openPantry('free', []);

    await pressButton('See Pro');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('shows the items but no way to change them after Pro has expired', async () => {
    await openPantry('expired', [ITEM]);
    await screen.findByText(/your pantry is read-only/);
    expect(screen.queryByRole('button', { name: 'Add to pantry' })).toBeNull();

    await pressButton(/Lentil stew/);

    expect(await screen.findByText('Servings per pack')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Save|Remove from pantry)$/ })).toBeNull();
  });
});

describe('PantryItemEditorScreen', () => {
  beforeEach(async () => {
    await openPantry('pro', [ITEM]);
    await pressButton(/Lentil stew/);
  });

  it('rejects a pack size of 0', async () => {
    await fillField('Pack size', '0');

    await pressButton('Save');

    expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();
  });

  it('keeps the unrounded stock when another field is edited', async () => {
    await fillField('Servings per pack', '3');

    await pressButton('Save');

    await waitFor(async () =>
      expect(await listStoredRecords(services, 'pantryItem')).toEqual([
        { ...ITEM, servingsPerPack: 3 },
      ]),
    );
  });

  it('saves an edit before logging, and takes the serving out of the new stock', async () => {
    await fillField('Packs in stock', '2,5');

    await pressButton('Log some');
    await screen.findByLabelText('Amount');
    fireEvent.press(screen.getAllByRole('button', { name: 'Add to Breakfast' }).at(-1)!);

    await waitFor(async () =>
      expect(await listStoredRecords(services, 'pantryItem')).toMatchObject([
        { packsInStock: 2.3 },
      ]),
    );
  });

  it('shares the item by QR', async () => {
    await pressButton('Share by QR');

    expect(await screen.findByLabelText(/^QR code/)).toBeOnTheScreen();
  });
});
