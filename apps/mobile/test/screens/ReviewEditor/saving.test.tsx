import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';

import { listDrafts } from '../../../src/database/drafts';
import { getRestaurant } from '../../../src/database/restaurantQueries';
import { listReviews } from '../../../src/database/reviewQueries';
import { deleteReview } from '../../../src/database/reviewWrites';
import { getDateDaysAgo, getToday, parseCalendarDate } from '../../../src/domain/dates';
import { createTestDevice, renderApp, type TestDevice } from '../../support/renderApp';
import { addReview, buildDish } from '../../support/reviewBuilders';
import { pressButton, typeText } from '../../support/userActions';
import {
  getOverallStar,
  openBlankEditor,
  openFinishedDraft,
  openValidEditor,
  saveReviewForm,
} from './editorActions';

let device: TestDevice;
const listAllReviews = () => listReviews(device.database, {});

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a typed review', () => {
  test('is saved with every field', async () => {
    await openValidEditor(device);
    fireEvent.press(screen.getByRole('radio', { name: 'Takeaway' }));
    await pressButton(/change the date/);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Yesterday' }));
    await pressButton('Add a dish');
    await typeText('Dish', 'Crab cakes');
    fireEvent.press(await screen.findByRole('radio', { name: 'Liked, Crab cakes' }));
    await typeText('Note on this dish', 'Extra lemon');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Me' }));
    await typeText('What worked', 'The crust');
    await typeText('What to skip', 'The slaw');
    await typeText('Notes', 'Quick');

    await saveReviewForm();

    expect(await listAllReviews()).toMatchObject([
      {
        restaurantName: 'Harbour Grill',
        rating: 4,
        mode: 'takeaway',
        visitDate: getDateDaysAgo(1),
        forWhom: 'Me',
        worked: 'The crust',
        skip: 'The slaw',
        notes: 'Quick',
        source: 'typed',
        dishes: [{ name: 'Crab cakes', verdict: 'liked', note: 'Extra lemon' }],
      },
    ]);
  });

  test('shows an error at each missing value and is not saved', async () => {
    await openBlankEditor(device);
    await pressButton('Add a dish');

    await pressButton('Save review');

    expect(await screen.findByText('Choose or name a restaurant.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a rating from 1 to 5 stars.')).toBeOnTheScreen();
    expect(screen.getByText('Name this dish.')).toBeOnTheScreen();
    expect(screen.getByText('Choose liked, neutral or disliked.')).toBeOnTheScreen();
    expect(await listAllReviews()).toEqual([]);
  });

  test('keeps over-long text and names the limit', async () => {
    await openBlankEditor(device);

    await typeText('What worked', 'a'.repeat(1001));

    expect(await screen.findByText('Keep this to 1000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('What worked')).toHaveDisplayValue('a'.repeat(1001));
  });

  test('is saved once after a double tap', async () => {
    await openValidEditor(device);
    const saveButton = screen.getByRole('button', { name: 'Save review' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByRole('button', { name: 'Add review' });

    expect(await listAllReviews()).toHaveLength(1);
  });

  test('stays in the form and can be saved again after a failed write', async () => {
    await openValidEditor(device);
    await sql`PRAGMA query_only = ON`.execute(device.database);

    await pressButton('Save review');
    await waitFor(() =>
      expect(device.services.dialogs.showMessage).toHaveBeenCalledWith(
        'Your review wasn’t saved',
        expect.any(String),
      ),
    );
    await sql`PRAGMA query_only = OFF`.execute(device.database);
    await saveReviewForm();

    expect(await listAllReviews()).toMatchObject([{ restaurantName: 'Harbour Grill' }]);
  });
});

describe('the restaurant', () => {
  test('is the existing one when the name differs only in case and punctuation', async () => {
    const { restaurantId } = await addReview(device.database, { restaurantName: 'Joe’s Café' });
    await openValidEditor(device, "JOE'S cafe ");

    await saveReviewForm();

    expect(await listAllReviews()).toMatchObject([{ restaurantId }, { restaurantId }]);
  });

  test('is suggested for a misheard name, and not merged silently', async () => {
    await addReview(device.database, { restaurantName: 'Harbour Grill' });

    await openFinishedDraft(device, { restaurantName: 'Harbor Grill' });

    expect(await screen.findByText('New restaurant')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Harbour Grill' })).toBeOnTheScreen();
  });

  test('is created with the chosen area and type', async () => {
    await openValidEditor(device);
    await pressButton(/^Add “Harbour Grill”/);
    await pressButton('Add area and type');
    await typeText('Area (optional)', 'Docks');
    fireEvent.press(screen.getByRole('radio', { name: 'Both' }));

    await saveReviewForm();

    const [review] = await listAllReviews();
    expect(await getRestaurant(device.database, review!.restaurantId)).toMatchObject({
      area: 'Docks',
      kind: 'both',
    });
  });

  test('sets the mode when it is a takeaway', async () => {
    await addReview(device.database, { restaurantName: 'Wok Box', mode: 'takeaway' });
    await openBlankEditor(device);

    await pressButton('Wok Box');

    await waitFor(() => expect(screen.getByRole('radio', { name: 'Takeaway' })).toBeChecked());
  });
});

describe('dishes', () => {
  beforeEach(async () => {
    await addReview(device.database, {
      restaurantName: 'Harbour Grill',
      dishes: [buildDish('Chowder', 'disliked')],
    });
    await openValidEditor(device);
    await pressButton('Add Chowder, disliked last time');
  });

  test('an earlier dish is added with its last verdict', async () => {
    expect(await screen.findByRole('radio', { name: 'Disliked, Chowder' })).toBeChecked();
  });

  test('a removed dish returns with Undo', async () => {
    await pressButton(/^Chowder, Disliked/);
    await typeText('Note on this dish', 'Watery');
    await pressButton('Remove this dish');

    await pressButton('Undo');

    expect(await screen.findByText(/“Watery”/)).toBeOnTheScreen();
  });
});

describe('a voice review', () => {
  test('takes over the audio and the transcript of its draft', async () => {
    await openFinishedDraft(device, {});

    await saveReviewForm();

    expect(await listAllReviews()).toMatchObject([
      { source: 'voice', audioPath: 'draft-1.m4a', transcript: 'What the diner said' },
    ]);
    expect(await listDrafts(device.database)).toEqual([]);
  });

  test('keeps its transcript collapsed until it is asked for', async () => {
    await openFinishedDraft(device, {});
    expect(screen.queryByText(/What the diner said/)).toBeNull();

    await pressButton(/Transcript/);

    expect(screen.getByText(/What the diner said/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
  });

  test('is dated on the day of the recording', async () => {
    const recordingDate = getDateDaysAgo(3);
    await openFinishedDraft(
      device,
      {},
      { createdAt: parseCalendarDate(recordingDate).toISOString() },
    );

    await saveReviewForm();

    expect(await listAllReviews()).toMatchObject([{ visitDate: recordingDate }]);
  });

  test('is dated today when the spoken day is in the future', async () => {
    await openFinishedDraft(device, { visitDate: getDateDaysAgo(-1) });

    await saveReviewForm();

    expect(await listAllReviews()).toMatchObject([{ visitDate: getToday() }]);
  });

  test('keeps the restaurant from which the recording was started', async () => {
    const { restaurantId } = await addReview(device.database, { restaurantName: 'Wok Box' });

    await openFinishedDraft(device, { restaurantName: 'Walk Box' }, { restaurantId });
    await saveReviewForm();

    expect(await listAllReviews()).toMatchObject([{ restaurantId }, { restaurantId }]);
  });
});

describe('an edit', () => {
  let reviewId: string;

  beforeEach(async () => {
    ({ reviewId } = await addReview(device.database, { restaurantName: 'Wok Box', rating: 2 }));
    await renderApp(device);
    await pressButton(/^Wok Box/);
    await pressButton(/^Today/);
    await pressButton(/^Edit/);
    await screen.findByRole('heading', { name: 'Edit review' });
    fireEvent.press(getOverallStar('5 stars'));
  });

  test('updates the review', async () => {
    await saveReviewForm();

    expect(await listAllReviews()).toMatchObject([{ id: reviewId, rating: 5 }]);
  });

  test('is kept when the review is deleted while the Editor is open', async () => {
    await deleteReview(device.database, reviewId);

    await saveReviewForm();

    expect(await listAllReviews()).toMatchObject([{ rating: 5 }]);
  });
});
