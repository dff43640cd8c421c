import { test } from '@playwright/test';

import { buildFixtureLaunchOptions, verifyVoiceReview } from './support/voiceReview';

// "Lunch at Golden Harbor, three stars, the salmon was delicious, but the soup was cold."
test.use({ launchOptions: buildFixtureLaunchOptions('golden-harbor.wav') });
const RECORDED_SECONDS = 7;

test('acceptance 3: a review of another restaurant works the same way', async ({ page }) => {
  await verifyVoiceReview(page, RECORDED_SECONDS, {
    restaurant: 'Golden Harbor',
    rating: 3,
    likedDish: 'Salmon',
    dislikedDish: 'Soup',
  });
});
