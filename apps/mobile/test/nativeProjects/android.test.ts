import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import sharp from 'sharp';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import type { NativeLibrary } from '../../scripts/bundleRules';
import { APP_DIRECTORY, findCaptures, readAppFile, resolveAppPath } from './projectFiles';

interface Manifest {
  'uses-permission'?: { name: string; node?: string }[];
  application: { name: string; allowBackup: string; activity: { name: string } };
}

const MAIN = 'android/app/src/main';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => tagName === 'uses-permission',
});
const appGradle = readAppFile('android/app/build.gradle');
const manifest = readManifest(resolveAppPath(MAIN, 'AndroidManifest.xml'));
const resourcePaths = readdirSync(resolveAppPath(MAIN, 'res'), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((resourcePath) => path.extname(resourcePath))
  .map((resourcePath) => path.join('res', resourcePath));
const xmlPaths = ['AndroidManifest.xml', ...resourcePaths.filter((name) => name.endsWith('.xml'))];

function readManifest(manifestPath: string) {
  return (xmlParser.parse(readAppFile(manifestPath)) as { manifest: Manifest }).manifest;
}

function readLinkedLibraryManifests() {
  const output = execFileSync('npx', ['react-native', 'config'], { cwd: APP_DIRECTORY });
  const config = JSON.parse(output.toString()) as { dependencies: Record<string, NativeLibrary> };
  return Object.values(config.dependencies)
    .filter((library) => library.platforms.android)
    .map((library) => path.join(library.root, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map(readManifest);
}

/** Returns names such as `color/primary` and `mipmap/ic_launcher`. */
function listResourceNames(resourcePath: string): string[] {
  const { dir, name } = path.parse(resourcePath);
  const [type] = path.basename(dir).split('-');
  if (type !== 'values') return [`${type}/${name}`];
  const definitions = readAppFile(MAIN, resourcePath).matchAll(
    /<(color|string|style) name="(\w+)"/g,
  );
  return [...definitions].map(([, valueType, valueName]) => `${valueType}/${valueName}`);
}

describe('Gradle', () => {
  test.each([
    ...findCaptures(readAppFile('android/settings.gradle'), /includeBuild\("(.+?)"\)/g),
    ...findCaptures(appGradle, /file\("(.+?)"\)/g).map((filePath) => `app/${filePath}`),
  ])('the path android/%s exists', (relativePath) => {
    expect(existsSync(resolveAppPath('android', relativePath))).toBe(true);
  });

  test('sets the application id', () => {
    expect(appGradle).toContain('applicationId "app.aftertaste"');
  });

  test('has the version of package.json', () => {
    expect(appGradle).toContain(`versionName "${version}"`);
  });

  test('signs only the debug build with the debug key', () => {
    expect(findCaptures(appGradle, /(\w+) \{\s+signingConfig signingConfigs\.debug/g)).toEqual([
      'debug',
    ]);
  });

  test('enables edge-to-edge', () => {
    expect(readAppFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });
});

describe('manifest', () => {
  test('merged with the linked libraries, requests only the permissions in use', () => {
    const declarations = [manifest, ...readLinkedLibraryManifests()].flatMap(
      (declaringManifest) => declaringManifest['uses-permission'] ?? [],
    );
    const permissions = new Set(declarations.map(({ name }) => name));
    declarations
      .filter(({ node }) => node === 'remove')
      .forEach(({ name }) => permissions.delete(name));

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([manifest.application.name, manifest.application.activity.name])(
    'the class %s is in the app package',
    (className) => {
      const source = readAppFile(MAIN, `java/app/aftertaste/${className.slice(1)}.kt`);

      expect(source).toMatch(/^package app\.aftertaste$/m);
    },
  );

  test('the activity starts the component that index.js registers', () => {
    expect(readAppFile(MAIN, 'java/app/aftertaste/MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  test('disables cloud backup', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });
});

describe('resources', () => {
  test.each(xmlPaths)('%s is well-formed', (xmlPath) => {
    expect(XMLValidator.validate(readAppFile(MAIN, xmlPath))).toBe(true);
  });

  test('every referenced resource is defined', () => {
    const referencedNames = xmlPaths
      .flatMap((xmlPath) => findCaptures(readAppFile(MAIN, xmlPath), /@(\w+\/\w+)/g))
      // AppCompat defines the abc_ resources.
      .filter((name) => !name.includes('/abc_'));

    expect(resourcePaths.flatMap(listResourceNames)).toEqual(
      expect.arrayContaining(referencedNames),
    );
  });

  test('every color has a dark variant', () => {
    expect(listResourceNames('res/values-night/colors.xml')).toEqual(
      listResourceNames('res/values/colors.xml'),
    );
  });

  test('a device transfer copies only the database', () => {
    const rules: unknown = xmlParser.parse(readAppFile(MAIN, 'res/xml/data_extraction_rules.xml'));

    expect(rules).toHaveProperty('data-extraction-rules.device-transfer', {
      include: { domain: 'database', path: '.' },
    });
  });

  test.each([
    [`${MAIN}/res/mipmap-xxxhdpi/ic_launcher.png`, 48 * 4],
    [`${MAIN}/res/mipmap-xxxhdpi/ic_launcher_foreground.png`, 108 * 4],
    [`${MAIN}/res/drawable-xxxhdpi/launch_logo.png`, 288 * 4],
    ['branding/play-store-icon.png', 512],
  ])('%s is %i px square', async (imagePath, size) => {
    const metadata = await sharp(resolveAppPath(imagePath)).metadata();

    expect(metadata).toMatchObject({ width: size, height: size });
  });
});
