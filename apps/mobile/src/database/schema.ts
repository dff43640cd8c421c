import type { Generated, Kysely } from 'kysely';

import type {
  CalendarDate,
  DishEntry,
  Draft,
  Person,
  RestaurantKind,
  Review,
  Timestamp,
  Verdict,
} from '../domain/types';

export type SqlBoolean = 0 | 1;
type JsonText = string;

/** The columns by which sync orders two states of a record. */
export interface RecordVersion {
  updatedAt: Timestamp;
  repairCount: number;
  /** Null for a version that was written on this device. */
  writerId: string | null;
}

export interface RestaurantTable extends RecordVersion {
  id: string;
  name: string;
  nameKey: string;
  kind: RestaurantKind;
  area: string | null;
  closed: Generated<SqlBoolean>;
  closedAt: Timestamp | null;
  summary: string | null;
  summaryAt: Timestamp | null;
  summaryStale: Generated<SqlBoolean>;
  /** Incremented by a trigger at every change that can alter the summary. */
  reviewRevision: Generated<number>;
  createdAt: Timestamp;
  deleted: Generated<SqlBoolean>;
}

interface ReviewTable extends Omit<Review, 'dishes' | 'restaurantName'>, RecordVersion {
  deleted: Generated<SqlBoolean>;
}

/** Dish entries share the version of their review and are replaced with it. */
interface DishEntryTable extends Omit<DishEntry, 'id'> {
  id: Generated<string>;
  reviewId: string;
  position: number;
}

interface SearchableTable {
  searchId: Generated<number>;
  searchText: string;
}

export interface RestaurantListingTable extends SearchableTable {
  id: string;
  name: string;
  nameKey: string;
  kind: RestaurantKind;
  area: string | null;
  closed: SqlBoolean;
  reviewCount: number;
  averageRating: number | null;
  lastVisitDate: CalendarDate | null;
  recencyKey: string;
  topDishes: JsonText;
}

export interface DishSummaryTable extends SearchableTable {
  restaurantId: string;
  nameKey: string;
  name: string;
  latestVerdict: Verdict;
  likedCount: number;
  neutralCount: number;
  dislikedCount: number;
  entryCount: number;
  meanRating: number | null;
  lastNote: string | null;
  lastVisitDate: CalendarDate;
}

interface SearchIndexTable {
  rowid: number;
  searchText: string;
}

/** Has exactly one row. */
export interface SyncStateTable {
  /** Incremented by a trigger at every change to a synced record. */
  revision: number;
  /** The `revision` that this installation's cloud file holds. */
  pushedRevision: number;
  cursor: string | null;
  /** The time of a "Delete all data" that has not reached the cloud yet. */
  deleteAllAt: Timestamp | null;
}

/** A deleted record that has no row in `restaurant` or `review`. */
interface SyncMarkerTable extends RecordVersion {
  type: 'restaurant' | 'review';
  id: string;
}

export interface Tables {
  restaurant: RestaurantTable;
  review: ReviewTable;
  dishEntry: DishEntryTable;

  draft: Omit<Draft, 'structuredReview'> & { structuredReview: JsonText | null };
  unsavedInput: { key: string; input: JsonText; updatedAt: Timestamp };
  advisorMessage: {
    id: string;
    question: string;
    answer: string;
    citations: JsonText;
    createdAt: Timestamp;
  };
  setting: { name: string; value: JsonText };

  syncState: SyncStateTable;
  syncMarker: SyncMarkerTable;

  staleRestaurant: { id: string };
  staleReview: { id: string };
  restaurantListing: RestaurantListingTable;
  dishSummary: DishSummaryTable;
  person: SearchableTable & Omit<Person, 'reviewCount'> & { reviewCount: Generated<number> };
  reviewPerson: { reviewId: string; personKey: string };
  reviewNote: SearchableTable & { reviewId: string };
  restaurantListingSearch: SearchIndexTable;
  dishSummarySearch: SearchIndexTable;
  personSearch: SearchIndexTable;
  reviewNoteSearch: SearchIndexTable;
}

/** The database or an open transaction. Inside a transaction, using the database deadlocks. */
export type Database = Kysely<Tables>;

export interface Page {
  offset: number;
  limit: number;
}
