export interface LicenceNotice {
  name: string;
  /** An SPDX expression. */
  licence: string;
  text: string;
}

/** The content of generated/licences.json, which `npm run generate:licences` writes. */
export interface LicenceList {
  /** Fonts and icons. */
  assets: LicenceNotice[];
  packages: LicenceNotice[];
}
