import { execFileSync } from 'node:child_process';

import { APP_DIRECTORY } from './projectFiles';

/** Loads metro.config.js as `config` in a new process, and returns the value of `expression`. */
function evaluateConfig(apiBaseUrl: string, expression: string): string {
  const script = `const config = require('./metro.config'); ${expression}`;
  return execFileSync(process.execPath, ['--print', script], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, API_BASE_URL: apiBaseUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function getTransformOptions(apiBaseUrl: string, { dev }: { dev: boolean }): string {
  return evaluateConfig(apiBaseUrl, `config.transformer.getTransformOptions([], { dev: ${dev} })`);
}

test.each(['', 'http://api.aftertaste.example', 'api.aftertaste.example', 'https://'])(
  'a release bundle refuses API_BASE_URL="%s"',
  (apiBaseUrl) => {
    expect(() => getTransformOptions(apiBaseUrl, { dev: false })).toThrow(
      `requires an https:// API_BASE_URL, got "${apiBaseUrl}"`,
    );
  },
);

test('a release bundle accepts an HTTPS address', () => {
  const options = getTransformOptions('https://api.aftertaste.example', { dev: false });

  expect(options).toContain('inlineRequires: true');
});

test('a debug bundle needs no address', () => {
  expect(getTransformOptions('', { dev: true })).toContain('inlineRequires: true');
});

test('each address has its own transform cache', () => {
  const stagingVersion = evaluateConfig('https://staging.example', 'config.cacheVersion');
  const productionVersion = evaluateConfig('https://production.example', 'config.cacheVersion');

  expect(stagingVersion).not.toBe(productionVersion);
});
