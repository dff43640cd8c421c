import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getAdvisorContext } from '../../../src/database/advisor';
import { getSummarySnapshot } from '../../../src/database/summaries';
import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from '../../../src/screens/Privacy/privacyText';
import { addReview, buildDish } from '../../support/reviewBuilders';
import { openTestDatabase } from '../../support/testDatabase';

const POLICY_PATH = path.resolve(__dirname, '../../../../../docs/privacy.md');

test('docs/privacy.md has the text of the Privacy screen', () => {
  const blocks = readFileSync(POLICY_PATH, 'utf8').trim().split('\n\n');

  expect(blocks.map((block) => block.replaceAll('\n', ' '))).toEqual([
    '# Privacy policy',
    expect.stringContaining(PRIVACY_SUMMARY),
    ...PRIVACY_SECTIONS.flatMap(({ title, paragraphs, requests = [] }) => [
      `## ${title}`,
      ...paragraphs,
      ...requests.flatMap((request) => [`### ${request.title}`, request.content]),
    ]),
  ]);
});

// A field that is added to a context must also be added to the privacy text.
describe('the privacy text lists every review field that is sent', () => {
  const ADVISOR_FIELDS = [
    ...['restaurantId', 'restaurant', 'area', 'closed', 'date', 'mode', 'rating'],
    ...['dishes', 'name', 'verdict', 'skip', 'forWhom'],
  ];

  async function createFullReview() {
    const database = await openTestDatabase();
    const { restaurantId } = await addReview(database, {
      restaurantArea: 'Old Town',
      forWhom: 'Maya',
      worked: 'The terrace',
      skip: 'Dessert',
      notes: 'Book ahead',
      dishes: [buildDish('Dumplings', 'liked', { rating: 5, note: 'Crisp' })],
    });
    return { database, restaurantId };
  }

  function listFieldNames(contextText: string): Set<string> {
    return new Set(contextText.match(/\w+(?=":)/g));
  }

  test('to the Advisor', async () => {
    const { database } = await createFullReview();

    const context = await getAdvisorContext(database);

    expect(listFieldNames(context.text)).toEqual(new Set(ADVISOR_FIELDS));
  });

  test('for a summary', async () => {
    const { database, restaurantId } = await createFullReview();

    const snapshot = await getSummarySnapshot(database, restaurantId);

    expect(listFieldNames(snapshot?.context.text ?? '')).toEqual(
      new Set([...ADVISOR_FIELDS, 'worked', 'notes', 'note']),
    );
  });
});
