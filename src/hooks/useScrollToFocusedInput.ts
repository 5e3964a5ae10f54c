import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';
import { SPACING } from '../theme';

function scrollToFocusedInput(scrollView: ScrollView | null): void {
  const viewport = scrollView?.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) {
    return;
  }
  const hiddenHeight = input.getBoundingClientRect().bottom + SPACING.lg - viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) {
    scrollView?.scrollTo({ y: viewport.scrollTop + hiddenHeight });
  }
}

/** KeyboardAvoidingView only shrinks a scroll view, and iOS then leaves a multiline input outside it. */
export function useScrollToFocusedInput(scrollViewRef: RefObject<ScrollView | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedInput(scrollViewRef.current));
    return () => subscription.remove();
  }, [scrollViewRef]);
}
