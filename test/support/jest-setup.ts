import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock')
);

// expo-router's testing library installs this mock, which crashes the sheet.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated')
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
