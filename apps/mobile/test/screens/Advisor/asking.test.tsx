import { act, fireEvent, screen } from '@testing-library/react-native';

import { loadGeneratedNotebook } from '../../../dev/sampleData/loadGeneratedNotebook';
import { getToday } from '../../../src/domain/dates';
import type { FakeReply } from '../../fakes/FakeApiServer';
import { flushPendingWork, holdReplies } from '../../support/heldReplies';
import { createTestDevice, type TestDevice } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import {
  ANSWER,
  createAdvisorDevice,
  findQuestionInput,
  openAdvisor,
  openAnsweredQuestion,
  QUESTION,
  REPLY_BODY,
  sendQuestion,
  typeQuestion,
} from './advisorActions';

let device: TestDevice;

beforeEach(async () => {
  device = await createAdvisorDevice();
});

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

test('without reviews it shows the empty state and no input', async () => {
  await openAdvisor(await createTestDevice());

  expect(await screen.findByText('Add a few reviews first.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ask about your meals')).toBeNull();
});

test('a question is sent trimmed, with the local date and the reviews', async () => {
  await openAdvisor(device);

  await sendQuestion(`  ${QUESTION}\n`);

  await screen.findByText(ANSWER);
  expect(device.api.requests[0]?.body).toEqual({
    question: QUESTION,
    currentDate: getToday(),
    context: expect.stringContaining('"restaurantId":"r1","restaurant":"Blue Lantern"') as string,
  });
});

test('the keyboard’s Send key asks the question and empties the input', async () => {
  await openAdvisor(device);
  await typeQuestion(QUESTION);

  fireEvent(await findQuestionInput(), 'submitEditing');

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  expect(await findQuestionInput()).toHaveDisplayValue('');
});

test('a suggested question is asked with one tap', async () => {
  await openAdvisor(device);

  await pressButton('What should I reorder at Blue Lantern?');

  await screen.findByText(ANSWER);
  expect(device.api.requests[0]?.body).toMatchObject({
    question: 'What should I reorder at Blue Lantern?',
  });
});

test('a pending question is shown, and the next one cannot be sent yet', async () => {
  const replies = holdReplies(device.api, 'advisor');
  await openAdvisor(device);
  await sendQuestion();

  expect(await screen.findByText('Reading your reviews…')).toBeOnTheScreen();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  await typeQuestion('And then?');
  expect(getSendButton()).toBeDisabled();

  await replies.answerRequest(1, REPLY_BODY);
  await screen.findByText(ANSWER);
  expect(getSendButton()).toBeEnabled();
});

test('a suggestion chosen while an answer is pending waits in the input', async () => {
  const replies = holdReplies(device.api, 'advisor');
  await openAdvisor(device);
  await sendQuestion();
  await screen.findByText('Reading your reviews…');

  await pressButton('Where should I eat tonight?');
  await replies.answerRequest(1, REPLY_BODY);

  expect(await findQuestionInput()).toHaveDisplayValue('Where should I eat tonight?');
  expect(device.api.countRequests('advisor')).toBe(1);
});

test.each([
  ['blank', ' \n ', false],
  ['500 characters long', 'a'.repeat(500), true],
  ['501 characters long', 'a'.repeat(501), false],
])('a question that is %s', async (_, question, isSendable) => {
  await openAdvisor(device);

  await sendQuestion(question);
  await flushPendingWork();

  expect(device.api.countRequests('advisor')).toBe(isSendable ? 1 : 0);
});

test('pasted text over the limit is kept whole, with its length and an error', async () => {
  await openAdvisor(device);

  await typeQuestion('a'.repeat(620));

  const input = await findQuestionInput();
  expect(input).toHaveDisplayValue('a'.repeat(620));
  expect(input).not.toHaveProp('maxLength');
  expect(screen.getByText('620/500')).toBeOnTheScreen();
  expect(screen.getByText('Too long to send')).toBeOnTheScreen();
});

test.each<[string, FakeReply, RegExp]>([
  ['a 503', { status: 503, body: {} }, /busy right now/],
  ['a 400', { status: 400, body: {} }, /couldn’t take this question/],
  ['a network error', 'networkError', /couldn’t be reached/],
  ['a captive portal', { status: 200, body: '<html>' }, /may need you to sign in/],
])('%s is explained beside the question', async (_, reply, expectedMessage) => {
  device.api.setReply('advisor', reply);
  await openAdvisor(device);

  await sendQuestion();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('Try again sends the same question, which is then listed once', async () => {
  device.api.setReply('advisor', 'networkError');
  await openAdvisor(device);
  await sendQuestion();
  await screen.findByText(/couldn’t be reached/);
  device.api.setReply('advisor', { status: 200, body: REPLY_BODY });

  await pressButton('Try again');

  await screen.findByText(ANSWER);
  expect(device.api.requests[1]?.body).toMatchObject({ question: QUESTION });
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

test('offline, a banner is shown, the input is disabled and the history stays', async () => {
  await openAnsweredQuestion(device);

  act(() => device.services.connectivity.setOnline(false));

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  expect(await findQuestionInput()).toBeDisabled();
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

test('text typed before going offline is kept, and not sent on reconnecting', async () => {
  await openAdvisor(device);
  await typeQuestion(QUESTION);
  act(() => device.services.connectivity.setOnline(false));
  await pressButton('Send');

  act(() => device.services.connectivity.setOnline(true));
  await flushPendingWork();

  expect(await findQuestionInput()).toHaveDisplayValue(QUESTION);
  expect(device.api.countRequests('advisor')).toBe(0);
});

test.each([
  [200, 'Your question and reviews go to our AI service.'],
  [201, /latest 200 reviews go to our AI service\. Answers leave older reviews out\./],
])('with %i reviews it says what is sent', async (reviewCount, expectedText) => {
  const largeDevice = await createTestDevice();
  await loadGeneratedNotebook(largeDevice.database, reviewCount);

  await openAdvisor(largeDevice);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
