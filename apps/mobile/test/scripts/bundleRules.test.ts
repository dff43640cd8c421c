import { findForbiddenSources, type Platform } from '../../scripts/bundleRules';

const iosOnlyLibrary = { root: '/repo/node_modules/icloud', platforms: { ios: {}, android: null } };

function findInBundle(source: string, platform: Platform = 'ios') {
  return findForbiddenSources({
    appDirectory: '/repo/app',
    platform,
    sources: ['/repo/app/index.js', source],
    nativeLibraries: [iosOnlyLibrary],
  });
}

test.each(['/repo/app/dev/main.tsx', '/repo/app/test/fakes/store.ts'])('forbids %s', (source) => {
  expect(findInBundle(source)).toEqual([source]);
});

test.each(['/repo/app/src/App.tsx', '/repo/app/device.ts', '/repo/node_modules/a/dev/index.js'])(
  'allows %s',
  (source) => {
    expect(findInBundle(source)).toEqual([]);
  },
);

test('forbids a native library only on the platform where it is not linked', () => {
  const source = '/repo/node_modules/icloud/index.js';

  expect(findInBundle(source, 'ios')).toEqual([]);
  expect(findInBundle(source, 'android')).toEqual([source]);
});
