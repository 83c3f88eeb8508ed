export interface LicensedPackage {
  readonly name: string;
  /** An SPDX expression. */
  readonly licence: string;
  /** Empty when the package has no licence file. */
  readonly paragraphIndexes: readonly number[];
}

/** Most licence texts are the same, so each paragraph is stored once. */
export interface LicenceCatalog {
  readonly packages: readonly LicensedPackage[];
  readonly paragraphs: readonly string[];
}

export function getLicenceText(
  { paragraphs }: LicenceCatalog,
  { paragraphIndexes }: LicensedPackage
): string {
  return paragraphIndexes.map((index) => paragraphs[index]).join('\n\n');
}
