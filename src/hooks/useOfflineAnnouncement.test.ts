import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { networkChanged } from '../store/connectionSlice';
import { renderScreen } from '../testing/renderScreen';
import { useOfflineAnnouncement } from './useOfflineAnnouncement';

function AnnouncingScreen() {
  useOfflineAnnouncement();
  return null;
}

describe('useOfflineAnnouncement', () => {
  it('announces the loss of the connection', async () => {
    const { store } = renderScreen(AnnouncingScreen);

    await act(async () => store.dispatch(networkChanged(false)));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "You're offline. Making changes needs a connection.",
    );
  });
});
