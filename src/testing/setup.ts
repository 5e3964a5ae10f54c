import { cleanupAsync, configure, screen } from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-image throws at import without Expo's native runtime.
jest.mock('expo-image', () => ({ Image: jest.requireActual('react-native').Image }));

// The test renderer has no native views, and the bottom sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

configure({ asyncUtilTimeout: 15_000 });

function listStringsOutsideText(node) {
  const children = node.type === 'Text' ? [] : (node.children ?? []);
  return children.flatMap(child => (typeof child === 'string' ? [child] : listStringsOutsideText(child)));
}

// The library's own cleanup first yields to the event loop, which lets a pending frame update the tree outside act.
afterEach(async () => {
  const tree = screen.isDetached ? [] : [screen.toJSON() ?? []].flat();
  await cleanupAsync();
  // Such a string crashes a phone, and passes both the test renderer and the preview.
  expect(tree.flatMap(listStringsOutsideText)).toEqual([]);
});
