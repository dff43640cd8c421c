import { fireEventAsync, screen } from '@testing-library/react-native';

import { createTestDevice, type TestDevice } from '../../support/renderApp';
import { addReview, buildDish } from '../../support/reviewBuilders';
import { launchOnTab, pressButton } from '../../support/userActions';

export const QUESTION = 'Where now?';
export const ANSWER = 'Go to Blue Lantern for the Dumplings.';
export const REPLY_BODY = { answer: ANSWER, citedRestaurantIds: ['r1'] };

/** A device with one review of Blue Lantern, whose API answers every question with `ANSWER`. */
export async function createAdvisorDevice(): Promise<TestDevice> {
  const device = await createTestDevice();
  await addReview(device.database, { dishes: [buildDish('Dumplings')] });
  device.api.setReply('advisor', { status: 200, body: REPLY_BODY });
  return device;
}

export function findQuestionInput() {
  return screen.findByLabelText('Ask about your meals');
}

export function openAdvisor(device: TestDevice): Promise<void> {
  return launchOnTab(device, 'Advisor');
}

export async function typeQuestion(question: string): Promise<void> {
  await fireEventAsync.changeText(await findQuestionInput(), question);
}

export async function sendQuestion(question = QUESTION): Promise<void> {
  await typeQuestion(question);
  await pressButton('Send');
}

export async function openAnsweredQuestion(device: TestDevice): Promise<void> {
  await openAdvisor(device);
  await sendQuestion();
  await screen.findByText(ANSWER);
}
