/** The namespace of the GPX extension that restores an exported item. */
export const RINGMARK_NAMESPACE = 'urn:ringmark:gpx:1';
