import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { listRequestBodies, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { AboutScreen } from './AboutScreen';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings(options?) {
  mockServer.onGet('/shares').reply(200, buildPage([]));
  renderScreen(SettingsScreen, options);
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
}

describe('SettingsScreen', () => {
  it('saves a notification toggle', async () => {
    mockServer.onPatch('/me/settings').reply(200, buildUser());
    await renderSettings();

    fireEvent(screen.getByLabelText('Messages'), 'valueChange', false);

    await waitFor(() =>
      expect(listRequestBodies('patch', '/me/settings')).toEqual([{ notificationSettings: { messages: false } }]),
    );
  });

  it('restores a toggle that could not be saved', async () => {
    mockServer.onPatch('/me/settings').networkError();
    await renderSettings();

    fireEvent(screen.getByLabelText('Messages'), 'valueChange', false);

    await screen.findByText(/can't reach Porchplate/);
    await waitFor(() => expect(screen.getByLabelText('Messages')).toBeChecked());
  });

  it('explains a denied notification permission', async () => {
    await renderSettings({ services: { permissions: createFakePermissions({ notifications: 'blocked' }) } });

    expect(await screen.findByText(/Updates still show in the app/)).toBeOnTheScreen();
  });

  it('switches to the chosen language', async () => {
    await renderSettings();

    await userEvent.press(screen.getByRole('radio', { name: 'Español' }));

    expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it("follows the device's first supported language", async () => {
    await renderSettings({
      services: { locale: { getLanguageTags: () => ['ca-ES', 'es-ES', 'en-GB'], uses24HourClock: () => true } },
    });

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });
});

describe('AboutScreen', () => {
  it.each(['© OpenStreetMap contributors, ODbL 1.0', 'GeoNames, CC BY 4.0'])('credits %s', notice => {
    renderScreen(AboutScreen);

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });
});
