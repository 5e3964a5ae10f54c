import { screen } from '@testing-library/react-native';
import { useState } from 'react';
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
  it('closes when its screen loses focus', async () => {
    renderScreen(ScreenWithSheet);

    await pressButton('Open chat');

    expect(screen.queryByText('Filters')).toBeNull();
  });
});
