import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library's BottomSheetModal mock renders its children even when the sheet is closed.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: jest.requireActual('./fakeBottomSheet').BottomSheetModal,
  BottomSheetModalProvider: jest.requireActual('./fakeBottomSheet').BottomSheetModalProvider,
}));

// FlashList renders rows only after it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 900 }),
  // A full page must exceed 1.5 viewports, or onEndReached races a press on "Show more".
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 72 }),
}));
