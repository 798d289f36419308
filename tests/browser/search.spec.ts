import { LOUVRE, offset, place, scatter } from '../support/samples';
import { expect, test } from './support';

test('search keeps the focus as it replaces the manual order', async ({ app }) => {
  const places = [...scatter(30), place('Pier', offset(LOUVRE, 10))];
  await app.open('/settings/display', { places, settings: { mainSort: 'manual' } });
  await app.id('display-search').pressSequentially('pier');
  await expect(app.id('display-search')).toHaveValue('pier');
  await expect(app.id('checklist-row')).toHaveCount(1);
});

test('the destination picker opens at the chosen place, says what lies below, and finds another', async ({
  app,
  page,
}) => {
  const places = [...scatter(200), place('Étang', offset(LOUVRE, 3200), { id: 'pond', manualOrder: 200 })];
  await app.open('/compass', { places, settings: { mainSort: 'manual', destinationId: 'p150' } });
  await app.fix(LOUVRE);
  await page.getByText(places[150].name).filter({ visible: true }).last().click();
  const picker = page.getByRole('dialog');
  await expect(picker.getByRole('radio', { name: places[150].name, checked: true })).toBeInViewport({
    ratio: 1,
  });
  await expect(picker.getByText(/^4\d more$/)).toBeVisible();
  await expect(app.id('destination-search')).not.toBeFocused();

  await app.id('destination-search').fill('etang');
  await expect(app.id('choice-distance')).toHaveText('3.2 km');
  await expect(picker.getByText(/more$/)).toBeHidden();
  await app.press('Étang', 'radio');
  await expect(picker).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('ddf.settings')))
    .toContain('"destinationId":"pond"');
});
