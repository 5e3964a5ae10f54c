import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { pressButton } from '../testing/pressButton';
import { renderScreen } from '../testing/renderScreen';
import { Button } from './Button';
import { Sheet } from './Sheet';

function ScreenWithSheet({ navigation }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} title="Filters" onClose={() => setIsOpen(false)}>
      <Button label="Open chat" onPress={() => navigation.navigate('Chat')} />
    </Sheet>
  );
}

describe('Sheet', () => {
  it("takes Android's back button from its screen", () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { getCurrentRoute } = renderScreen(ScreenWithSheet);
    const listeners = addEventListener.mock.calls.map(([, listener]) => listener);

    act(() => void listeners.reverse().some(listener => listener()));

    expect(screen.queryByText('Filters')).toBeNull();
    expect(getCurrentRoute().name).toBe('Subject');
  });

  it('closes when its screen loses focus', async () => {
    renderScreen(ScreenWithSheet);

    await pressButton('Open chat');

    expect(screen.queryByText('Filters')).toBeNull();
  });
});
