import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-image throws at import without Expo's native runtime.
jest.mock('expo-image', () => ({ Image: jest.requireActual('react-native').Image }));

configure({ asyncUtilTimeout: 15_000 });
