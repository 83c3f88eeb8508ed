import { replaceControlCharacters } from '../label-text';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

export function writeNameElement(label: string | null): string {
  if (label === null) return '';
  const text = replaceControlCharacters(label)
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
  return `<name>${text}</name>`;
}
