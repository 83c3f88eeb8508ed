import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock')
);

// expo-router's testing library installs this mock, which crashes the sheet.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated')
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// The measurements of FlashList's own jestSetup.js, which cannot be used whole:
// it replaces the list with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));
