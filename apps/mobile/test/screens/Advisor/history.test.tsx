import { screen } from '@testing-library/react-native';

import { listAdvisorMessages } from '../../../src/database/advisor';
import { flushPendingWork, holdReplies } from '../../support/heldReplies';
import { chooseRestaurantAction } from '../../support/notebookActions';
import type { TestDevice } from '../../support/renderApp';
import { openTab, pressButton, pressControl, typeText } from '../../support/userActions';
import {
  ANSWER,
  createAdvisorDevice,
  openAdvisor,
  openAnsweredQuestion,
  QUESTION,
  REPLY_BODY,
  sendQuestion,
} from './advisorActions';

const WELCOME_TITLE = 'What are you hungry for?';

let device: TestDevice;

beforeEach(async () => {
  device = await createAdvisorDevice();
});

test('a question and its answer are listed after a relaunch', async () => {
  await openAnsweredQuestion(device);
  screen.unmount();

  await openAdvisor(device);

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test.each<[string, string, string | RegExp]>([
  ['the restaurant’s name', 'link', 'Blue Lantern'],
  ['the dish’s name', 'link', 'Dumplings'],
  ['the restaurant’s card', 'button', /^Blue Lantern, 4\.0.*last visit today$/],
])('%s opens Restaurant Detail', async (_, role, name) => {
  await openAnsweredQuestion(device);

  await pressControl(role, name);

  expect(await screen.findByRole('heading', { name: 'Blue Lantern' })).toBeOnTheScreen();
});

test('the card of a restaurant that has closed since says so', async () => {
  await openAnsweredQuestion(device);
  await pressControl('link', 'Blue Lantern');

  await chooseRestaurantAction('Mark closed');
  await pressButton('Advisor');

  expect(await screen.findByRole('button', { name: /^Blue Lantern, .*Closed/ })).toBeOnTheScreen();
});

test('the names of a deleted restaurant stay as plain text', async () => {
  await openAnsweredQuestion(device);
  await pressControl('link', 'Blue Lantern');

  await chooseRestaurantAction('Delete restaurant');

  await screen.findByText('Add a few reviews first.');
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Blue Lantern/ })).toBeNull();
});

test('Clear history deletes the messages after a confirmation', async () => {
  await openAnsweredQuestion(device);

  await pressButton('Clear history');

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
  expect(await listAdvisorMessages(device.database)).toEqual([]);
});

test('cancelling the confirmation keeps the messages', async () => {
  device.services.dialogs.requestConfirmation.mockResolvedValue(false);
  await openAnsweredQuestion(device);

  await pressButton('Clear history');
  await flushPendingWork();

  expect(await listAdvisorMessages(device.database)).toHaveLength(1);
});

describe('an answer is not stored if it returns after', () => {
  let replies: ReturnType<typeof holdReplies>;

  beforeEach(async () => {
    replies = holdReplies(device.api, 'advisor');
    await openAdvisor(device);
    await sendQuestion();
    await replies.waitForRequest(1);
  });

  test('Clear history', async () => {
    await pressButton('Clear history');
    await screen.findByText(WELCOME_TITLE);

    await replies.answerRequest(1, REPLY_BODY);

    expect(await listAdvisorMessages(device.database)).toEqual([]);
  });

  test('Delete all data', async () => {
    await openTab('Settings');
    await pressButton(/^Delete all data/);
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton(/^Delete from/);
    await screen.findByText('Your data is deleted');

    await replies.answerRequest(1, REPLY_BODY);

    expect(await listAdvisorMessages(device.database)).toEqual([]);
  });
});
