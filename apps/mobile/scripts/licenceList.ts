import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenceList, LicenceNotice } from '../src/screens/Licences/LicenceNotice';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const FONT_DIRECTORY = path.join(APP_DIRECTORY, 'assets/fonts');
const FONT_LICENCE_SUFFIX = '-OFL.txt';
const ICON_PACKAGE = '@fortawesome/free-solid-svg-icons';

/** Dependencies that only a build or Node loads. They and their own dependencies do not ship. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@(types|jridgewell)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-plugin-.*|commander|convert-source-map|hermes-compiler|metro-source-map)$/,
  /^(loose-envify|react-devtools-core|tinyglobby|ws|yargs)$/,
  /^(follow-redirects|form-data|https-proxy-agent|proxy-from-env)$/,
];

interface Manifest {
  name: string;
  license?: string;
  /** The deprecated form of `license`. */
  licenses?: { type: string }[];
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** `require.resolve` is not used, because a package's `exports` can hide its package.json. */
function findPackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) {
    return candidate;
  }
  if (directory === path.dirname(directory)) {
    throw new Error(`Package ${name} is not installed. Run npm ci.`);
  }
  return findPackageDirectory(name, path.dirname(directory));
}

function listShippedDirectories(): string[] {
  // Babel adds imports of its runtime helpers to the bundle.
  const directories = new Set([
    APP_DIRECTORY,
    findPackageDirectory('@babel/runtime', APP_DIRECTORY),
  ]);
  // Iterating a Set also visits the entries that the loop adds.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (!UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name))) {
        directories.add(findPackageDirectory(name, directory));
      }
    }
  }
  directories.delete(APP_DIRECTORY);
  return [...directories];
}

/** Removes rule lines and hard line breaks, so that the paragraphs wrap at any text size. */
export function reflowText(text: string): string {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim().replace(/^#+ /, ''))
    .filter(Boolean)
    .join('\n\n');
}

function readPackageNotice(directory: string): LicenceNotice {
  const { name, license, licenses, author } = readManifest(directory);
  const licence = (license ?? licenses?.[0]?.type)?.replace(/^\((.*)\)$/, '$1');
  if (licence === undefined) {
    throw new Error(`Package ${name} declares no licence.`);
  }
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  if (fileName !== undefined) {
    const text = reflowText(readFileSync(path.join(directory, fileName), 'utf8'));
    return { name, licence, text };
  }
  const authorName = typeof author === 'object' ? author.name : author?.replace(/ [<(].*/, '');
  const text = `Published by ${authorName ?? 'its authors'} under the ${licence} licence: spdx.org/licenses/${licence}`;
  return { name, licence, text };
}

function listFontNotices(): LicenceNotice[] {
  return readdirSync(FONT_DIRECTORY)
    .filter((fileName) => fileName.endsWith(FONT_LICENCE_SUFFIX))
    .sort()
    .map((fileName) => ({
      name: path.basename(fileName, FONT_LICENCE_SUFFIX),
      licence: 'OFL-1.1',
      text: reflowText(readFileSync(path.join(FONT_DIRECTORY, fileName), 'utf8')),
    }));
}

/** Reads the licences of the bundled fonts, the icons and every npm package that the app ships. */
export function buildLicenceList(): LicenceList {
  const iconNotice = readPackageNotice(findPackageDirectory(ICON_PACKAGE, APP_DIRECTORY));
  const notices = listShippedDirectories().map(readPackageNotice);
  // Of several installed versions of one package, one notice is kept.
  const noticesByName = new Map(notices.map((notice) => [notice.name, notice]));
  noticesByName.delete(ICON_PACKAGE);
  return {
    assets: [
      { ...iconNotice, name: 'Font Awesome Free icons', licence: 'CC-BY-4.0' },
      ...listFontNotices(),
    ],
    packages: [...noticesByName.values()].sort((first, second) =>
      first.name < second.name ? -1 : 1,
    ),
  };
}
