export const VERDICTS = ['liked', 'neutral', 'disliked'] as const;
export const MODES = ['dineIn', 'takeaway'] as const;
export const RESTAURANT_KINDS = ['dineIn', 'takeaway', 'both'] as const;
export const REVIEW_SOURCES = ['voice', 'typed'] as const;

export type Verdict = (typeof VERDICTS)[number];
export type Mode = (typeof MODES)[number];
export type RestaurantKind = (typeof RESTAURANT_KINDS)[number];
type ReviewSource = (typeof REVIEW_SOURCES)[number];
export type VerdictCounts = Record<Verdict, number>;

/** A local calendar date, `YYYY-MM-DD`. */
export type CalendarDate = string;
/** An instant in the format of `Date.toISOString`. */
export type Timestamp = string;

export interface Restaurant {
  id: string;
  name: string;
  nameKey: string;
  kind: RestaurantKind;
  area: string | null;
  closed: boolean;
  closedAt: Timestamp | null;
  summary: string | null;
  summaryAt: Timestamp | null;
  summaryStale: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface TopDish {
  name: string;
  verdict: Verdict;
}

/** A restaurant with the aggregates that a list row shows. */
export interface RestaurantListing extends Pick<
  Restaurant,
  'id' | 'name' | 'nameKey' | 'kind' | 'area' | 'closed'
> {
  reviewCount: number;
  /** Rounded to one decimal; null without reviews. */
  averageRating: number | null;
  lastVisitDate: CalendarDate | null;
  /** At most two: the top dish to order and the top dish to skip, else the next best. */
  topDishes: TopDish[];
}

export interface DishEntry {
  id: string;
  name: string;
  nameKey: string;
  verdict: Verdict;
  rating: number | null;
  note: string | null;
}

/** Every entry of one dish at one restaurant. */
export interface DishSummary {
  /** The spelling in the latest review. */
  name: string;
  nameKey: string;
  latestVerdict: Verdict;
  verdictCounts: VerdictCounts;
  entryCount: number;
  /** Rounded to one decimal; null if no entry has a rating. */
  meanRating: number | null;
  lastNote: string | null;
  lastVisitDate: CalendarDate;
}

export interface RestaurantDish extends DishSummary {
  restaurantId: string;
  restaurantName: string;
  restaurantClosed: boolean;
}

export interface Review {
  id: string;
  restaurantId: string;
  restaurantName: string;
  visitDate: CalendarDate;
  mode: Mode;
  rating: number;
  forWhom: string | null;
  worked: string | null;
  skip: string | null;
  notes: string | null;
  source: ReviewSource;
  transcript: string | null;
  /** A file name in the recordings directory; null if the audio is not on this device. */
  audioPath: string | null;
  /** Null whenever `audioPath` is. */
  audioDurationSec: number | null;
  dishes: DishEntry[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** Someone named in the `forWhom` field of at least one review. */
export interface Person {
  personKey: string;
  name: string;
  reviewCount: number;
}

/** The result of structuring a transcript. */
export interface StructuredReview {
  restaurantName: string | null;
  kind: RestaurantKind | null;
  mode: Mode | null;
  rating: number | null;
  forWhom: string | null;
  worked: string | null;
  skip: string | null;
  notes: string | null;
  visitDate: CalendarDate | null;
  dishes: { name: string; verdict: Verdict | null; rating: number | null }[];
}

export type DraftStatus = 'pending' | 'transcribing' | 'structuring' | 'failed' | 'done';

export interface Draft {
  id: string;
  /** A file name in the recordings directory. */
  audioPath: string;
  durationSec: number;
  status: DraftStatus;
  attempts: number;
  errorCode: string | null;
  error: string | null;
  transcript: string | null;
  structuredReview: StructuredReview | null;
  /** The restaurant from which the recording was started. */
  restaurantId: string | null;
  createdAt: Timestamp;
}

/** A cited restaurant, with the names by which the answer can mention it. */
export interface AdvisorCitation {
  restaurantId: string;
  /** The name at the time of the answer. */
  restaurantName: string;
  dishNames: string[];
}

export interface AdvisorMessage {
  id: string;
  question: string;
  answer: string;
  /** `restaurant` is the current state, and null once the restaurant is deleted. */
  citations: (AdvisorCitation & { restaurant: RestaurantListing | null })[];
  createdAt: Timestamp;
}

type Appearance = 'system' | 'light' | 'dark';
export type HomeFilter = 'all' | Mode;
export type HomeSort = 'recent' | 'rating' | 'mostVisited' | 'name';

export interface Settings {
  onboardingDone: boolean;
  syncEnabled: boolean;
  lastSyncAt: Timestamp | null;
  appearance: Appearance;
  homeFilter: HomeFilter;
  homeSort: HomeSort;
  hideClosed: boolean;
}

export type HomeView = Pick<Settings, 'homeFilter' | 'homeSort' | 'hideClosed'>;
