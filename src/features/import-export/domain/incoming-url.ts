const INCOMING_URL_PATTERN = /^(content|file|geo):/i;

/** Returns the import route for a file or `geo:` URL, and any other as it is. */
export function rewriteIncomingUrl(url: string): string {
  if (!INCOMING_URL_PATTERN.test(url)) return url;
  // The router decodes parameters more than once, which would corrupt a URL's
  // own escapes, so `_` stands for `%`.
  const source = encodeURIComponent(url)
    .replace(/_/g, '%5F')
    .replace(/%/g, '_');
  return `/import?source=${source}`;
}

/** Decodes the `source` parameter of {@link rewriteIncomingUrl}. */
export function decodeIncomingUrl(source: string): string | undefined {
  try {
    const url = decodeURIComponent(source.replace(/_/g, '%'));
    return INCOMING_URL_PATTERN.test(url) ? url : undefined;
  } catch {
    return undefined;
  }
}
