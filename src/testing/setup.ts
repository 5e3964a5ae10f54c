import { cleanup, configure } from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-image throws at import without Expo's native runtime.
jest.mock('expo-image', () => ({ Image: jest.requireActual('react-native').Image }));

// The test renderer has no native views, and the bottom sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

configure({ asyncUtilTimeout: 15_000 });

// The library's own cleanup first yields to the event loop, which lets a pending frame update the tree outside act.
afterEach(cleanup);
