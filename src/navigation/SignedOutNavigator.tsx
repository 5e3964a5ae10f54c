import type { ReactElement } from 'react';
import { CodeEntryScreen } from '../features/auth/screens/CodeEntryScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
