import { advanceOrder, createOrder } from '../../dev/seed/orderSteps';
import { createPublishedListing } from '../support/arrange';
import { captureState } from '../support/captureState';
import { expect, getButton, getText, openTab, test, updateDevice } from '../support/fixtures';

async function openSpanishApp(server, openApp, statuses: string[]) {
  const { chef, listing } = await createPublishedListing(server, { listingFields: { name: 'Lasaña al horno' } });
  const customer = await server.createUser({ displayName: 'Inés' });
  for (const status of statuses) {
    await advanceOrder({ chef, customer }, await createOrder(customer, listing), status);
  }
  return openApp(chef, { mode: 'chef', locale: 'es-ES' });
}

test("a chef's day in Spanish", async ({ server, openApp }) => {
  const page = await openSpanishApp(server, openApp, ['accepted', 'preparing', 'ready']);
  await expect(getButton(page, 'Entregar')).toBeVisible();
  await captureState(page, 'spanish-dashboard');

  await getButton(page, 'Cambiar hora').first().click();
  await updateDevice(page, { isOnline: false });
  await captureState(page, 'spanish-ready-time-offline');

  await updateDevice(page, { isOnline: true });
  await getButton(page, 'Cerrar').click();
  await getButton(page, 'Entregar').click();
  await expect(getText(page, 'Código de recogida')).toBeVisible();
  await captureState(page, 'spanish-handoff');
});

test("a chef's points and dishes in Spanish", async ({ server, openApp }) => {
  const page = await openSpanishApp(server, openApp, []);
  await openTab(page, 'Puntos');
  await expect(getText(page, '1 plato')).toBeVisible();
  await captureState(page, 'spanish-points');

  await getButton(page, 'Añadir un punto de recogida').click();
  await page.getByLabel('Nombre público').fill('Puerta lateral');
  await getButton(page, 'Guardar el punto').click();
  await captureState(page, 'spanish-point-invalid');

  await page.reload();
  await openTab(page, 'Platos');
  await expect(getText(page, 'Publicado')).toBeVisible();
  await captureState(page, 'spanish-dishes');

  await getButton(page, 'Añadir un plato').click();
  await page.getByLabel('Nombre del plato').fill('Tortilla');
  await page.getByLabel('Moneda').fill('EUS');
  await getButton(page, 'Publicar').click();
  await captureState(page, 'spanish-dish-invalid');

  await getButton(page, /10 raciones/).click();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureState(page, 'spanish-dish-window');
});
