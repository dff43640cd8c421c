import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';

import { createGoogleAuthorizer } from '../../../src/native/cloud/createGoogleAuthorizer';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
    signInSilently: jest.fn(),
    getTokens: jest.fn(),
  },
  isErrorWithCode: (error: object) => 'code' in error,
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE' },
}));

const google = jest.mocked(GoogleSignin);
const RECOVERY_ERROR = new Error('Failed authentication recovery attempt, probably user-rejected.');

function createSuccess(scopes = ['https://www.googleapis.com/auth/drive.appdata']) {
  return { type: 'success' as const, data: { scopes } as User };
}

beforeEach(() => {
  jest.resetAllMocks();
  google.signIn.mockResolvedValue(createSuccess());
  google.signInSilently.mockResolvedValue(createSuccess());
  google.getTokens.mockResolvedValue({ accessToken: 'token', idToken: '' });
});

test('gets a token without the sign-in prompt', async () => {
  expect(await createGoogleAuthorizer().getAccessToken()).toBe('token');
  expect(google.signIn).not.toHaveBeenCalled();
});

test('fails as notSignedIn without a saved account', async () => {
  google.signInSilently.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

  await expect(createGoogleAuthorizer().getAccessToken()).rejects.toMatchObject({
    failure: 'notSignedIn',
  });
});

test.each([
  ['a cancelled prompt', { type: 'cancelled' as const, data: null }],
  ['a sign-in without the Drive scope', createSuccess(['email'])],
])('%s fails as consentRefused', async (_, response) => {
  google.signIn.mockResolvedValue(response);

  await expect(createGoogleAuthorizer().requestConsent()).rejects.toMatchObject({
    failure: 'consentRefused',
  });
});

test('fails as accessDenied without Play services', async () => {
  google.hasPlayServices.mockRejectedValue({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });

  await expect(createGoogleAuthorizer().requestConsent()).rejects.toMatchObject({
    failure: 'accessDenied',
  });
});

test('does not open a dismissed recovery prompt again', async () => {
  const authorizer = createGoogleAuthorizer();
  google.getTokens.mockRejectedValueOnce(RECOVERY_ERROR);

  await expect(authorizer.getAccessToken()).rejects.toMatchObject({ failure: 'consentRefused' });
  await expect(authorizer.getAccessToken()).rejects.toMatchObject({ failure: 'consentRefused' });
  expect(google.getTokens).toHaveBeenCalledTimes(1);
});

test('gets tokens again after a new consent', async () => {
  const authorizer = createGoogleAuthorizer();
  google.getTokens.mockRejectedValueOnce(RECOVERY_ERROR);
  await expect(authorizer.getAccessToken()).rejects.toThrow();

  await authorizer.requestConsent();

  expect(await authorizer.getAccessToken()).toBe('token');
});

test('does not overlap two token requests', async () => {
  const authorizer = createGoogleAuthorizer();

  await Promise.all([authorizer.getAccessToken(), authorizer.getAccessToken()]);

  const secondSignInOrder = google.signInSilently.mock.invocationCallOrder[1] ?? 0;
  expect(google.getTokens.mock.invocationCallOrder[0]).toBeLessThan(secondSignInOrder);
});
