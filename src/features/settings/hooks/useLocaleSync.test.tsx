import { act, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../testing/factories';
import { listRequestBodies, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { useLocaleSync } from './useLocaleSync';

function SyncingScreen() {
  useLocaleSync();
  return null;
}

beforeEach(() => void mockServer.onPatch('/me/settings').reply(200, buildUser()));

describe('useLocaleSync', () => {
  it("reports the device's 24-hour clock", async () => {
    renderScreen(SyncingScreen, {
      services: { locale: { getLanguageTags: () => ['en-GB'], uses24HourClock: () => true } },
    });

    await waitFor(() =>
      expect(listRequestBodies('patch', '/me/settings')).toEqual([{ language: 'en', hourCycle: 'h23' }]),
    );
  });

  it('sends nothing when the server has the same settings', async () => {
    renderScreen(SyncingScreen);

    await act(async () => {});

    expect(listRequestBodies('patch', '/me/settings')).toEqual([]);
  });
});
