import { captureState } from '../support/captureState';
import { expect, getButton, getText, openTab, test, updateDevice } from '../support/fixtures';

test("the customer's main screens in Spanish", async ({ server, openApp }) => {
  await server.seed();
  const page = await openApp(await server.signInDemoUser('Sam'), { locale: 'es-ES' });
  await expect(getText(page, /^Quedan? \d/).first()).toBeVisible();
  await captureState(page, 'spanish-discover');

  await getButton(page, 'Ver mapa').click();
  await expect(page.getByTestId('marker-label').first()).toBeVisible();
  await captureState(page, 'spanish-discover-map');
  await getButton(page, 'Ver lista').click();

  await getButton(page, /Quedan? \d/)
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Pago al recoger' })).toBeVisible();
  await captureState(page, 'spanish-listing');

  await page.reload();
  await openTab(page, 'Pedidos');
  await expect(getText(page, 'Código').first()).toBeVisible();
  await captureState(page, 'spanish-orders');

  await page.getByRole('button', { name: '2× Lasagne al forno' }).click();
  await expect(page.getByRole('radio', { name: /\d min/ })).toBeVisible();
  await captureState(page, 'spanish-order');

  await getButton(page, /^Chat con/).click();
  await updateDevice(page, { isOnline: false });
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureState(page, 'spanish-chat-offline');
});
