import { Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { rewriteIncomingUrl } from '@/features/import-export/domain/incoming-url';

const ROOT_URL = 'ringmark:///';
const FILE_URL = 'content://documents/document/1';

let mockLinkingUrl: string | null;

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinkingUrl,
  clearInitialURL: () => (mockLinkingUrl = null),
}));

beforeEach(() => {
  mockLinkingUrl = FILE_URL;
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('starts on an intent that arrived after the first one', () => {
  expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toBe(
    rewriteIncomingUrl(FILE_URL)
  );
});

it.each([true, false])(
  'does not reopen a handled URL at the next launch (initial: %s)',
  (initial) => {
    redirectSystemPath({ path: FILE_URL, initial });

    expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toBe(
      ROOT_URL
    );
  }
);

it('uses the path of a link that arrives while the router runs', () => {
  expect(redirectSystemPath({ path: ROOT_URL, initial: false })).toBe(ROOT_URL);
});

it('uses the initial path on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toBe(ROOT_URL);
});
