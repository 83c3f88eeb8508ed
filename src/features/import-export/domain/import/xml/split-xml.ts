import { type Document, DOMParser } from '@xmldom/xmldom';

import type { TaskOptions } from '@/core/scheduling/time-slicing';

import { createDamageError, visitRanges } from '../import-task';

const RANGE_LENGTH = 16 * 1024;
const NAMESPACE_PATTERN = /\sxmlns:([\w.-]+)\s*=\s*["']([^"']*)["']/g;
/** Files often use these prefixes without declaring them. */
const COMMON_NAMESPACES = {
  gx: 'http://www.google.com/kml/ext/2.2',
  atom: 'http://www.w3.org/2005/Atom',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

export interface XmlFragment {
  readonly tagName: string;
  readonly text: string;
}

export interface SplitDocument {
  readonly fragments: readonly XmlFragment[];
  /** Parses a fragment's text with the namespaces of its document. */
  parseFragment(text: string): Document;
}

/**
 * Cuts the outermost `tagNames` elements out of a document, and checks that the
 * rest is well formed. One DOM of a large file would block the UI for minutes
 * and exhaust the memory, so each element is parsed by itself.
 */
export async function splitXml(
  text: string,
  format: string,
  tagNames: readonly string[],
  task: TaskOptions
): Promise<SplitDocument> {
  const tokenPattern = new RegExp(
    String.raw`<!\[CDATA\[|<!--|<(/?)(${tagNames.join('|')})(?=[\s/>])(?:[^<>"']|"[^"<]*"|'[^'<]*')*>`,
    'g'
  );
  const fragments: XmlFragment[] = [];
  const outerParts: string[] = [];
  let outerStart = 0;
  let openTag: { tagName: string; start: number } | undefined;
  let token = tokenPattern.exec(text);

  function readToken(match: RegExpExecArray): void {
    const [tokenText, slash, tagName] = match;
    if (tagName === undefined) {
      const terminator = tokenText === '<!--' ? '-->' : ']]>';
      const end = text.indexOf(terminator, tokenPattern.lastIndex);
      if (end < 0) throw createDamageError(format);
      tokenPattern.lastIndex = end;
      return;
    }
    if (!openTag && !slash) openTag = { tagName, start: match.index };
    const isEnd = slash || tokenText.endsWith('/>');
    if (!isEnd || openTag?.tagName !== tagName) return;
    const end = tokenPattern.lastIndex;
    fragments.push({ tagName, text: text.slice(openTag.start, end) });
    outerParts.push(text.slice(outerStart, openTag.start).trim());
    outerStart = end;
    openTag = undefined;
  }

  await visitRanges(
    text.length,
    RANGE_LENGTH,
    (_start, end) => {
      for (; token && token.index < end; token = tokenPattern.exec(text)) {
        readToken(token);
      }
    },
    task
  );
  if (openTag) throw createDamageError(format);

  const outerText = (outerParts.join('') + text.slice(outerStart)).trim();
  const parseFragment = createParser(outerText, format);
  parseFragment(outerText);
  return { fragments, parseFragment };
}

function createParser(
  outerText: string,
  format: string
): SplitDocument['parseFragment'] {
  const xmlns: Record<string, string> = { ...COMMON_NAMESPACES };
  for (const [, prefix, uri] of outerText.matchAll(NAMESPACE_PATTERN)) {
    if (prefix && uri) xmlns[prefix] = uri;
  }
  // Fatal errors throw. The others, such as an HTML entity in a description,
  // leave the text as it is written.
  const parser = new DOMParser({ xmlns, locator: false, onError() {} });
  return (text) => {
    try {
      return parser.parseFromString(text, 'text/xml');
    } catch {
      throw createDamageError(format);
    }
  };
}
