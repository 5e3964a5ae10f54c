import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../testing/pressButton';
import { renderScreen } from '../testing/renderScreen';
import { Stepper } from './Stepper';

describe('Stepper', () => {
  it('announces the new value', async () => {
    renderScreen(() => <Stepper label="Portions" value={2} minValue={1} maxValue={5} onChange={jest.fn()} />);

    await pressButton('More');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Portions: 3');
  });
});
