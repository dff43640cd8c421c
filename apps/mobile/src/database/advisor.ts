import { v4 as createUuid } from 'uuid';

import { MAX_CONTEXT_REVIEW_COUNT } from '../domain/limits';
import { buildReviewContext, type ReviewContext } from '../domain/reviewContext';
import type { AdvisorCitation, AdvisorMessage } from '../domain/types';
import { getListingsById } from './restaurantQueries';
import { countReviews, listReviews } from './reviewQueries';
import type { Database } from './schema';

export function getAdvisorContext(database: Database): Promise<ReviewContext> {
  return database.transaction().execute(async (transaction) => {
    const page = { offset: 0, limit: MAX_CONTEXT_REVIEW_COUNT };
    const reviews = await listReviews(transaction, {}, page);
    return buildReviewContext(reviews, await countReviews(transaction), 'advisor');
  });
}

export async function insertAdvisorMessage(
  database: Database,
  message: { question: string; answer: string; citations: AdvisorCitation[] },
): Promise<void> {
  await database
    .insertInto('advisorMessage')
    .values({
      ...message,
      id: createUuid(),
      citations: JSON.stringify(message.citations),
      createdAt: new Date().toISOString(),
    })
    .execute();
}

/** Returns the messages oldest first. */
export async function listAdvisorMessages(database: Database): Promise<AdvisorMessage[]> {
  const query = database.selectFrom('advisorMessage').selectAll().orderBy('createdAt');
  const messages = (await query.execute()).map((row) => ({
    ...row,
    citations: JSON.parse(row.citations) as AdvisorCitation[],
  }));
  const restaurants = await getListingsById(
    database,
    messages.flatMap(({ citations }) => citations.map((citation) => citation.restaurantId)),
  );
  return messages.map((message) => ({
    ...message,
    citations: message.citations.map((citation) => ({
      ...citation,
      restaurant: restaurants.get(citation.restaurantId) ?? null,
    })),
  }));
}

export async function clearAdvisorMessages(database: Database): Promise<void> {
  await database.deleteFrom('advisorMessage').execute();
}
