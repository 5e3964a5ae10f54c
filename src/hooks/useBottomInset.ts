import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of the home indicator, or 0 where the tab bar or the keyboard already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);

  useEffect(() => {
    // Android has no "will" events. Its keyboard height also excludes the navigation bar's inset.
    if (Platform.OS !== 'ios') {
      return;
    }
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsKeyboardOpen(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return hasTabBar || isKeyboardOpen ? 0 : insets.bottom;
}
