import { decodeIncomingUrl, rewriteIncomingUrl } from './incoming-url';

it.each([
  'content://documents/document/primary%3ADownload%2Fmy_map.kml',
  'file:///Inbox/Caf%C3%A9%20100%25.csv',
  'geo:0,0?q=48.2,16.37(A+B)&z=3',
])('carries %s through repeated decoding of the route', (url) => {
  const [path, source] = rewriteIncomingUrl(url).split('?source=');

  expect(path).toBe('/import');
  expect(decodeURIComponent(source)).toBe(source);
  expect(decodeIncomingUrl(source)).toBe(url);
});

it("leaves the app's own links alone", () => {
  expect(rewriteIncomingUrl('ringmark://paywall')).toBe('ringmark://paywall');
});

it.each(['https_3A_2F_2Fexample.com', 'file_3A_ZZ'])(
  'refuses the source %s',
  (source) => {
    expect(decodeIncomingUrl(source)).toBeUndefined();
  }
);
