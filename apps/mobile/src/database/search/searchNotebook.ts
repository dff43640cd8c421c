import { sql, type Selectable } from 'kysely';

import { buildExcerpt, highlightMatches, type HighlightedText } from '../../domain/highlight';
import { parseSearchQuery, type SearchPhrase } from '../../domain/searchTokens';
import type {
  CalendarDate,
  Person,
  RestaurantDish,
  RestaurantListing,
  Review,
} from '../../domain/types';
import { DISH_NOTES } from '../derived/refreshReviews';
import { mapDishSummaryRow, mapListingRow, type DishSummaryRow } from '../rowMappers';
import type { Database, RestaurantListingTable, SqlBoolean } from '../schema';
import type { SearchIndex } from './searchIndexes';

interface SearchGroup<Item> {
  /** The number of matches, which can exceed the number of `items`. */
  totalCount: number;
  /** `title` is the item's name, or an excerpt of the note. */
  items: (Item & { title: HighlightedText })[];
}

type NoteField = 'notes' | 'worked' | 'skip' | 'dishNote';

interface NoteResult {
  /** The field that the excerpt is from. */
  field: NoteField;
  reviewId: string;
  restaurantId: string;
  restaurantName: string;
  visitDate: CalendarDate;
}

export interface SearchResults {
  restaurants: SearchGroup<RestaurantListing & { areaText: HighlightedText }>;
  dishes: SearchGroup<RestaurantDish>;
  people: SearchGroup<Person>;
  notes: SearchGroup<NoteResult>;
}

interface SearchRequest {
  database: Database;
  phrases: SearchPhrase[];
  limit: number;
}

type Counted<Row> = Row & { totalCount: number };

/** Tokens hold no quote character, and FTS5 reads a quoted string as text, never as operators. */
function buildMatchCondition(index: SearchIndex, phrases: SearchPhrase[]) {
  const expression = phrases.map((phrase) => `"${phrase.join(' ')}"*`).join(' ');
  return sql`${sql.table(index)} MATCH ${expression}`;
}

function selectMatchIds(index: SearchIndex, phrases: SearchPhrase[]) {
  return sql`SELECT rowid AS searchId FROM ${sql.table(index)}
    WHERE ${buildMatchCondition(index, phrases)}`;
}

function selectTotalCount(index: SearchIndex, phrases: SearchPhrase[]) {
  return sql`(SELECT count(*) FROM (${selectMatchIds(index, phrases)})) AS totalCount`;
}

/** Sorts names that start with the query before names that contain it. */
function orderByLeadingMatch(phrases: SearchPhrase[]) {
  return sql`instr(searchText, ${phrases.flat().join(' ')}) = 1 DESC`;
}

async function searchRestaurants({ database, phrases, limit }: SearchRequest) {
  const { rows } = await sql<Counted<Selectable<RestaurantListingTable>>>`
    SELECT restaurantListing.*, ${selectTotalCount('restaurantListingSearch', phrases)}
    FROM (${selectMatchIds('restaurantListingSearch', phrases)})
    CROSS JOIN restaurantListing USING (searchId)
    ORDER BY ${orderByLeadingMatch(phrases)}, closed, recencyKey DESC
    LIMIT ${limit}`.execute(database);
  return buildGroup(rows, (row) => ({
    ...mapListingRow(row),
    title: highlightMatches(row.name, phrases),
    areaText: highlightMatches(row.area ?? '', phrases),
  }));
}

async function searchDishes({ database, phrases, limit }: SearchRequest) {
  type Row = DishSummaryRow & { restaurantName: string; closed: SqlBoolean };
  const { rows } = await sql<Counted<Row>>`
    SELECT dishSummary.*, restaurant.name AS restaurantName, restaurant.closed,
      ${selectTotalCount('dishSummarySearch', phrases)}
    FROM (
      SELECT searchId FROM (${selectMatchIds('dishSummarySearch', phrases)})
      CROSS JOIN dishSummary USING (searchId)
      ORDER BY ${orderByLeadingMatch(phrases)}, entryCount DESC, lastVisitDate DESC
      LIMIT ${limit}
    )
    CROSS JOIN dishSummary USING (searchId)
    CROSS JOIN restaurant ON restaurant.id = dishSummary.restaurantId
    ORDER BY ${orderByLeadingMatch(phrases)}, entryCount DESC, lastVisitDate DESC`.execute(
    database,
  );
  return buildGroup(rows, (row) => ({
    ...mapDishSummaryRow(row),
    restaurantId: row.restaurantId,
    restaurantName: row.restaurantName,
    restaurantClosed: row.closed === 1,
    title: highlightMatches(row.name, phrases),
  }));
}

async function searchPeople({ database, phrases, limit }: SearchRequest) {
  const { rows } = await sql<Counted<Person>>`
    SELECT personKey, name, reviewCount, ${selectTotalCount('personSearch', phrases)}
    FROM (${selectMatchIds('personSearch', phrases)}) CROSS JOIN person USING (searchId)
    ORDER BY reviewCount DESC, personKey
    LIMIT ${limit}`.execute(database);
  return buildGroup(rows, ({ personKey, name, reviewCount }) => ({
    personKey,
    name,
    reviewCount,
    title: highlightMatches(name, phrases),
  }));
}

/** `dishNotes` holds one note on each line. */
type NoteTexts = Pick<Review, 'notes' | 'worked' | 'skip'> & { dishNotes: string | null };

function findNoteExcerpt(
  { notes, worked, skip, dishNotes }: NoteTexts,
  phrases: SearchPhrase[],
): { field: NoteField; title: HighlightedText } {
  const candidates: [NoteField, string | null][] = [
    ['notes', notes],
    ['worked', worked],
    ['skip', skip],
    ...(dishNotes?.split('\n') ?? []).map((note): [NoteField, string] => ['dishNote', note]),
  ];
  for (const [field, text] of candidates) {
    const title = buildExcerpt(text ?? '', phrases);
    if (title) {
      return { field, title };
    }
  }
  // A phrase of several tokens can match across the boundary of two fields.
  return {
    field: 'notes',
    title: { text: notes ?? worked ?? skip ?? dishNotes ?? '', ranges: [] },
  };
}

async function searchNotes({ database, phrases, limit }: SearchRequest) {
  type Row = Omit<NoteResult, 'field'> & NoteTexts;
  const { rows } = await sql<Counted<Row>>`
    SELECT reviewId, restaurantId, restaurant.name AS restaurantName, visitDate,
      notes, worked, skip, ${DISH_NOTES} AS dishNotes,
      ${selectTotalCount('reviewNoteSearch', phrases)}
    FROM (${selectMatchIds('reviewNoteSearch', phrases)} ORDER BY rowid DESC LIMIT ${limit})
    CROSS JOIN reviewNote USING (searchId)
    CROSS JOIN review ON review.id = reviewNote.reviewId
    CROSS JOIN restaurant ON restaurant.id = review.restaurantId
    ORDER BY searchId DESC`.execute(database);
  return buildGroup(rows, ({ notes, worked, skip, dishNotes, totalCount, ...result }) => ({
    ...result,
    ...findNoteExcerpt({ notes, worked, skip, dishNotes }, phrases),
  }));
}

function buildGroup<Row, Item>(rows: Counted<Row>[], mapRow: (row: Counted<Row>) => Item) {
  return { totalCount: rows[0]?.totalCount ?? 0, items: rows.map(mapRow) };
}

/** Finds what contains every word of `query` as a prefix; each group has at most `limit` items. */
export async function searchNotebook(
  database: Database,
  query: string,
  limit: number,
): Promise<SearchResults> {
  const request = { database, phrases: parseSearchQuery(query), limit };
  if (request.phrases.length === 0) {
    const emptyGroup = { totalCount: 0, items: [] };
    return { restaurants: emptyGroup, dishes: emptyGroup, people: emptyGroup, notes: emptyGroup };
  }
  return {
    restaurants: await searchRestaurants(request),
    dishes: await searchDishes(request),
    people: await searchPeople(request),
    notes: await searchNotes(request),
  };
}
