import { existsSync, readdirSync } from 'node:fs';
import { parse as parseProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import plist, { type PlistObject } from 'plist';
import sharp from 'sharp';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { findCaptures, fontFileNames, readAppFile, resolveAppPath } from './projectFiles';

interface ProjectObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: string[];
  buildSettings?: Record<string, unknown>;
}

const ASSET_CATALOG = 'ios/Aftertaste/Images.xcassets';

const projectText = readAppFile('ios/Aftertaste.xcodeproj/project.pbxproj');
const objects = parseProject(projectText).objects as Record<string, ProjectObject>;
const info = readPlist('Info.plist');

function readPlist(name: string) {
  return plist.parse(readAppFile('ios/Aftertaste', name)) as PlistObject;
}

function findObjects(isa: string) {
  return Object.values(objects).filter((object) => object.isa === isa);
}

function listBuildPhasePaths(isa: string) {
  return findObjects(isa)
    .flatMap((phase) => phase.files ?? [])
    .map((buildFileId) => objects[objects[buildFileId]?.fileRef ?? '']?.path);
}

describe('Xcode project', () => {
  test.each([
    ['the project', projectText],
    [
      'the scheme',
      readAppFile('ios/Aftertaste.xcodeproj/xcshareddata/xcschemes/Aftertaste.xcscheme'),
    ],
  ])('defines every object that %s refers to', (_name, text) => {
    const referencedIds = findCaptures(text, /\b([0-9A-F]{24})\b/g);

    expect(Object.keys(objects)).toEqual(expect.arrayContaining(referencedIds));
  });

  // pod install creates the files under "Target Support Files".
  test.each(
    findObjects('PBXFileReference')
      .filter((file) => file.sourceTree === '<group>')
      .map((file) => file.path ?? '')
      .filter((path) => !path.startsWith('Target Support Files/')),
  )('the referenced file %s exists', (path) => {
    expect(existsSync(resolveAppPath('ios', path))).toBe(true);
  });

  test('compiles every Swift file', () => {
    const swiftPaths = readdirSync(resolveAppPath('ios/Aftertaste'))
      .filter((name) => name.endsWith('.swift'))
      .map((name) => `Aftertaste/${name}`);

    expect(listBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(swiftPaths.sort());
  });

  test('copies the fonts, images, launch screen and privacy manifest', () => {
    expect(listBuildPhasePaths('PBXResourcesBuildPhase').sort()).toEqual([
      '../assets/fonts',
      'Aftertaste/Images.xcassets',
      'Aftertaste/LaunchScreen.storyboard',
      'Aftertaste/PrivacyInfo.xcprivacy',
    ]);
  });

  test('gives Debug and Release the same identity and entitlements', () => {
    const targetSettings = findObjects('XCBuildConfiguration')
      .map((configuration) => configuration.buildSettings)
      .filter((settings) => settings?.PRODUCT_NAME);
    const expectedSettings = {
      CODE_SIGN_ENTITLEMENTS: 'Aftertaste/Aftertaste.entitlements',
      INFOPLIST_FILE: 'Aftertaste/Info.plist',
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: 'app.aftertaste',
    };

    expect(targetSettings).toMatchObject([expectedSettings, expectedSettings]);
  });

  test('starts the component that index.js registers', () => {
    expect(readAppFile('ios/Aftertaste/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });
});

describe('property lists', () => {
  test('register every bundled font', () => {
    expect(info.UIAppFonts).toEqual(fontFileNames.map((name) => `fonts/${name}`));
  });

  test('explain the microphone and the Photos API that react-native-share links', () => {
    const usageEntries = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));

    expect(usageEntries).toEqual([
      ['NSMicrophoneUsageDescription', expect.stringContaining('Aftertaste')],
      ['NSPhotoLibraryUsageDescription', expect.stringContaining('Aftertaste')],
    ]);
  });

  test('allow HTTP only on the local network', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('name the scene delegate, without which iOS 27 does not launch the app', () => {
    expect(info.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  test('entitle the app to its iCloud container', () => {
    expect(readPlist('Aftertaste.entitlements')).toEqual({
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.aftertaste'],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.aftertaste'],
    });
  });

  test('declare no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('give a reason for reading the free disk space', () => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    });
  });
});

describe('Podfile', () => {
  const podfile = readAppFile('ios/Podfile');

  test.each(findCaptures(podfile, /node_require\('(.+)'\)/g))('the script %s exists', (script) => {
    expect(existsSync(require.resolve(script))).toBe(true);
  });

  test('compiles only the microphone permission handler', () => {
    expect(podfile).toContain("setup_permissions(['Microphone'])");
  });
});

describe('images', () => {
  test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('%s holds the files it lists', (set) => {
    const { images } = JSON.parse(readAppFile(ASSET_CATALOG, set, 'Contents.json')) as {
      images: { filename: string }[];
    };

    expect(readdirSync(resolveAppPath(ASSET_CATALOG, set)).sort()).toEqual(
      ['Contents.json', ...images.map((image) => image.filename)].sort(),
    );
  });

  test('the App Store icon is 1024 px and opaque', async () => {
    const icon = sharp(resolveAppPath(ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png'));

    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test('the launch screen is well-formed and shows the logo', () => {
    const storyboard = readAppFile('ios/Aftertaste/LaunchScreen.storyboard');

    expect(XMLValidator.validate(storyboard)).toBe(true);
    expect(findCaptures(storyboard, / image="(\w+)"/g)).toEqual(['LaunchLogo']);
  });
});
