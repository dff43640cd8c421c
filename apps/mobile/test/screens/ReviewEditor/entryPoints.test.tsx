import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listReviews } from '../../../src/database/reviewQueries';
import { listUnsavedInputs } from '../../../src/database/unsavedInput';
import { RecordingMonitor } from '../../../src/drafts/RecordingMonitor';
import { emitProgress } from '../../support/captureActions';
import { openRestaurant } from '../../support/notebookActions';
import { createTestDevice, renderApp, type TestDevice } from '../../support/renderApp';
import { addReview } from '../../support/reviewBuilders';
import { pressButton, pressControl, typeText } from '../../support/userActions';
import { getOverallStar, openBlankEditor, openValidEditor, saveReviewForm } from './editorActions';

let device: TestDevice;

async function finishLater() {
  await pressButton('Cancel');
  await pressButton(/^Finish later/);
  await screen.findByRole('heading', { name: 'Restaurants' });
}

beforeEach(async () => {
  device = await createTestDevice();
});

test('Type starts a second review and keeps the postponed one', async () => {
  await openValidEditor(device, 'Harbour Grill');
  await finishLater();

  await pressButton('Type');
  await typeText('Restaurant', 'Wok Box');
  await finishLater();

  expect(await listUnsavedInputs(device.database)).toHaveLength(2);
});

test('the mode returns to dine-in when a name is typed past that of a takeaway', async () => {
  await addReview(device.database, { restaurantName: 'Pho', mode: 'takeaway' });
  await openBlankEditor(device);
  await typeText('Restaurant', 'Pho');
  await waitFor(() => expect(screen.getByRole('radio', { name: 'Takeaway' })).toBeChecked());

  await typeText('Restaurant', 'Phoenix');

  await waitFor(() => expect(screen.getByRole('radio', { name: 'Dine-in' })).toBeChecked());
});

describe('from Restaurant Detail', () => {
  beforeEach(async () => {
    await addReview(device.database, { restaurantName: 'Casa Lupe', rating: 5 });
    await renderApp(device);
    await openRestaurant('Casa Lupe');
  });

  test('a saved review is not hidden by an earlier filter', async () => {
    await pressControl('tab', /^Reviews/);
    await pressControl('checkbox', '5 stars');
    await pressButton('Add review');
    await pressButton(/^Type a review/);
    await screen.findByRole('button', { name: 'Save review' });
    fireEvent.press(getOverallStar('2 stars'));

    await saveReviewForm();

    expect(await screen.findByRole('button', { name: /^Today.*2 stars$/ })).toBeOnTheScreen();
  });

  test('a recording is saved to that restaurant, whichever name is heard', async () => {
    // Without this, a slow test would look like a stalled recorder.
    jest.spyOn(RecordingMonitor.prototype, 'startStallChecks').mockImplementation();
    await pressButton('Add review');
    await pressButton(/^Record a review/);
    await screen.findByText('Recording');
    await emitProgress(device, 14_000);
    await pressButton('Stop');

    await saveReviewForm();

    expect(await listReviews(device.database, { rating: 4 })).toMatchObject([
      { restaurantName: 'Casa Lupe', source: 'voice', audioDurationSec: 14 },
    ]);
  });
});
