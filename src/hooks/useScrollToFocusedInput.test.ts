import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The viewport is scrolled by 100, and ends at 400 in the window. */
function renderWithFocusedInput({ inputBottom, isDescendant = true }) {
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  const viewport = { scrollTop: 100, contains: () => isDescendant, getBoundingClientRect: () => ({ bottom: 400 }) };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  renderHook(() => useScrollToFocusedInput({ current: scrollView }));
  return scrollView;
}

afterEach(() => jest.restoreAllMocks());

describe('useScrollToFocusedInput', () => {
  it('scrolls a covered input above the keyboard', () => {
    const scrollView = renderWithFocusedInput({ inputBottom: 550 });

    DeviceEventEmitter.emit('keyboardDidShow', {});

    expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 266 });
  });

  it.each([
    ['is visible', { inputBottom: 300 }],
    ['is in another scroll view', { inputBottom: 550, isDescendant: false }],
  ])('does not scroll when the input %s', (_description, layout) => {
    const scrollView = renderWithFocusedInput(layout);

    DeviceEventEmitter.emit('keyboardDidShow', {});

    expect(scrollView.scrollTo).not.toHaveBeenCalled();
  });
});
