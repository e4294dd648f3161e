import { completeOnboarding } from './support/completeOnboarding';
import { fillFields, pressButton } from './support/controls';
import { getMeal, getSheet, getSummary } from './support/diary';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { swipeLeft } from './support/swipeLeft';

async function openQuantityStep(page, meal, query, foodName) {
  await pressButton(page, `Add to ${meal}`);
  await getSheet(page).getByRole('searchbox').fill(query);
  await getSheet(page).getByText(foodName, { exact: true }).first().click();
}

test('acceptance 3: 150 g of a 200 kcal food adds 300 kcal to lunch and the ring', async ({
  page,
}) => {
  await openApp(page, { sample: 'onboarded' });
  await pressButton(page, 'Add to Lunch');
  await pressButton(page, 'Quick label entry');
  await fillFields(page, {
    Name: 'Lentil stew',
    Calories: '200',
    Protein: '10',
    Carbs: '22',
    Fat: '8',
  });
  await pressButton(page, /^Save/);
  await page.getByLabel('Amount').fill('150');
  await getSheet(page).getByRole('button', { name: 'Add to Lunch' }).click();

  await expect(getMeal(page, 'Lunch').getByRole('button', { name: /Lentil stew/ })).toContainText(
    '300',
  );
  await expect(getSummary(page)).toHaveAccessibleName(/^300 of 2,100 kcal/);
});

test('acceptance 4: a dinner for tomorrow counts only once it is marked eaten', async ({
  page,
}) => {
  await openApp(page, { sample: 'onboarded' });
  await openQuantityStep(page, 'Dinner', 'banana', 'Banana');
  await pressButton(page, 'Date: Today');
  await pressButton(page, '2027-01-15');
  await pressButton(page, 'Plan for Dinner');

  await page.getByRole('tab', { name: /15 January/ }).click();
  await expect(getMeal(page, 'Dinner').getByText(/^Planned/)).toBeVisible();
  await expect(getMeal(page, 'Dinner').getByText('Banana')).toHaveCSS('color', 'rgb(86, 99, 119)');
  await expect(getSummary(page)).toHaveAccessibleName(/^0 of/);

  await pressButton(page, 'Mark eaten: Banana');
  await expect(getSummary(page)).toHaveAccessibleName(/^105 of/);
});

test('a new user finds a logged food and a planned dinner after a restart', async ({ page }) => {
  await openApp(page, { sample: 'fresh' });
  await completeOnboarding(page);
  await openQuantityStep(page, 'Breakfast', 'banana', 'Banana');
  await getSheet(page).getByRole('button', { name: 'Add to Breakfast' }).click();
  await page.getByRole('tab', { name: /15 January/ }).click();
  await pressButton(page, 'Add to Dinner');
  await getSheet(page).getByRole('searchbox').fill('150g salmon');
  await page
    .getByRole('button', { name: /^Add Salmon/ })
    .first()
    .click();
  await pressButton(page, 'Done');

  await openApp(page);
  await expect(getMeal(page, 'Breakfast').getByText('Banana')).toBeVisible();
  await page.getByRole('tab', { name: /15 January/ }).click();
  await expect(getMeal(page, 'Dinner').getByText(/^Planned · 150 g/)).toBeVisible();
});

test('a swipe deletes an entry', async ({ page }) => {
  await openApp(page, { sample: 'week1' });
  const row = getMeal(page, 'Breakfast').getByRole('button', { name: /Overnight oats/ });
  await swipeLeft(row);

  await expect(page.getByText('Overnight oats removed')).toBeVisible();
  await expect(getSummary(page)).toHaveAccessibleName(/^740 of/);
});
