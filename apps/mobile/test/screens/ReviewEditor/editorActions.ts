import { fireEvent, screen, within } from '@testing-library/react-native';

import { insertDraft, updateDraft } from '../../../src/database/drafts';
import type { Draft, StructuredReview } from '../../../src/domain/types';
import { renderApp, type TestDevice } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/userActions';

export function getOverallStar(name: string) {
  return within(screen.getByLabelText('Overall rating')).getByRole('radio', { name });
}

export async function openBlankEditor(device: TestDevice): Promise<void> {
  await renderApp(device);
  await pressButton('Type');
  await screen.findByRole('button', { name: 'Save review' });
}

/** Opens a blank Editor and enters the two required fields. */
export async function openValidEditor(device: TestDevice, name = 'Harbour Grill'): Promise<void> {
  await openBlankEditor(device);
  await typeText('Restaurant', name);
  fireEvent.press(getOverallStar('4 stars'));
}

export async function saveReviewForm(): Promise<void> {
  await pressButton('Save review');
  await screen.findByRole('button', { name: 'Add review' });
}

export const DRAFT_AUDIO_PATH = '/recordings/draft-1.m4a';

/** Stores a finished draft, launches the app, and opens the draft from Home's banner. */
export async function openFinishedDraft(
  device: TestDevice,
  structured: Partial<StructuredReview>,
  draft: Partial<Pick<Draft, 'createdAt' | 'restaurantId'>> = {},
): Promise<void> {
  await device.services.files.writeTextFile(DRAFT_AUDIO_PATH, 'audio');
  await insertDraft(device.database, {
    id: 'draft-1',
    audioPath: 'draft-1.m4a',
    durationSec: 9,
    ...draft,
  });
  await updateDraft(device.database, 'draft-1', {
    status: 'done',
    transcript: 'What the diner said',
    structuredReview: {
      restaurantName: 'Harbour Grill',
      kind: null,
      mode: null,
      rating: 4,
      forWhom: null,
      worked: null,
      skip: null,
      notes: null,
      visitDate: null,
      dishes: [],
      ...structured,
    },
  });
  await renderApp(device);
  await pressButton(/ready to check/);
  await screen.findByRole('button', { name: 'Save review' });
}
