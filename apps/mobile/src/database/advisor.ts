import { MAX_CONTEXT_REVIEW_COUNT } from '../domain/limits';
import { buildReviewContext, type ReviewContext } from '../domain/reviewContext';
import { buildSuggestedQuestions } from '../domain/suggestedQuestions';
import type { AdvisorCitation, AdvisorMessage } from '../domain/types';
import { getListingsById } from './restaurantQueries';
import { countReviews, listReviews } from './reviewQueries';
import type { Database } from './schema';

export interface AdvisorContext extends ReviewContext {
  suggestedQuestions: string[];
}

export function getAdvisorContext(database: Database): Promise<AdvisorContext> {
  return database.transaction().execute(async (transaction) => {
    const page = { offset: 0, limit: MAX_CONTEXT_REVIEW_COUNT };
    const reviews = await listReviews(transaction, {}, page);
    const context = buildReviewContext(reviews, await countReviews(transaction), 'advisor');
    const sentReviews = reviews.slice(0, context.reviewCount);
    return { ...context, suggestedQuestions: buildSuggestedQuestions(sentReviews) };
  });
}

/** Stores nothing in a notebook without reviews, so that no answer outlives "Delete all data". */
export function insertAdvisorMessage(
  database: Database,
  message: { id: string; question: string; answer: string; citations: AdvisorCitation[] },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if ((await countReviews(transaction)) === 0) {
      return;
    }
    await transaction
      .insertInto('advisorMessage')
      .values({
        ...message,
        citations: JSON.stringify(message.citations),
        createdAt: new Date().toISOString(),
      })
      .execute();
  });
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
