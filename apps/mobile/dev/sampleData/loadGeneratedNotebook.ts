import type { Database } from '../../src/database/schema';
import type { Verdict } from '../../src/domain/types';
import {
  insertNotebook,
  type SampleDish,
  type SampleRestaurant,
  type SampleReview,
} from './insertNotebook';
import words from './generatorWords.json';

const SEED = 20270110;
const REVIEWS_PER_RESTAURANT = 8;
const HISTORY_DAY_COUNT = 3650;
const MENU_SIZE = 12;
const WEIGHTED_VERDICTS: Verdict[] = ['liked', 'liked', 'liked', 'neutral', 'disliked'];
const WEIGHTED_RATINGS = [1, 2, 3, 3, 4, 4, 4, 5, 5, 5];

/** The Park-Miller generator, so that every run produces the same notebook. */
function createRandom(seed: number) {
  let state = seed;
  const nextFraction = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const nextIndex = (length: number) => Math.floor(nextFraction() * length);
  return {
    nextFraction,
    nextIndex,
    pickItem: <Item>(items: readonly Item[]) => items[nextIndex(items.length)] as Item,
    withProbability: <Value>(probability: number, value: Value) =>
      nextFraction() < probability ? value : undefined,
  };
}

type Random = ReturnType<typeof createRandom>;

function generateRestaurant(random: Random, index: number): SampleRestaurant {
  const { nameAdjectives, nameNouns, nameSuffixes } = words;
  const combinationCount = nameAdjectives.length * nameNouns.length;
  const branchNumber = Math.floor(index / combinationCount);
  const nameParts = [
    nameAdjectives[index % nameAdjectives.length],
    nameNouns[(index + Math.floor(index / nameAdjectives.length)) % nameNouns.length],
    random.pickItem(nameSuffixes),
    branchNumber > 0 ? branchNumber + 1 : '',
  ];
  return {
    id: `generated-${index + 1}`,
    name: nameParts.filter(Boolean).join(' '),
    kind: random.pickItem(['dineIn', 'takeaway', 'both'] as const),
    area: random.pickItem(words.areas),
    closed: index % 20 === 19,
    reviews: [],
  };
}

function generateMenu(random: Random): string[] {
  return Array.from(
    { length: MENU_SIZE },
    () => `${random.pickItem(words.dishFlavours)} ${random.pickItem(words.dishes)}`,
  );
}

function generateReview(random: Random, menu: string[]): SampleReview {
  const { pickItem, withProbability } = random;
  const dishNames = new Set(Array.from({ length: 1 + random.nextIndex(5) }, () => pickItem(menu)));
  const dishes = [...dishNames].map((name): SampleDish => [
    name,
    pickItem(WEIGHTED_VERDICTS),
    withProbability(0.4, pickItem(WEIGHTED_RATINGS)),
    withProbability(0.2, pickItem(words.dishNotes)),
  ]);
  return {
    daysAgo: random.nextIndex(HISTORY_DAY_COUNT),
    rating: pickItem(WEIGHTED_RATINGS),
    forWhom: withProbability(0.7, pickItem(words.people)),
    worked: withProbability(0.5, `The ${pickItem(menu).toLowerCase()}`),
    skip: withProbability(0.3, `The ${pickItem(menu).toLowerCase()}`),
    notes: withProbability(0.6, `${pickItem(words.notes)} ${pickItem(words.notes)}`),
    dishes,
  };
}

/**
 * Adds `reviewCount` reviews over ten years, at one restaurant for every eight reviews. Visits are
 * skewed towards low ids: `generated-1` has the most.
 */
export function loadGeneratedNotebook(database: Database, reviewCount: number): Promise<void> {
  const random = createRandom(SEED);
  const entries = Array.from(
    { length: Math.ceil(reviewCount / REVIEWS_PER_RESTAURANT) },
    (_, index) => ({ restaurant: generateRestaurant(random, index), menu: generateMenu(random) }),
  );
  for (let count = 0; count < reviewCount; count += 1) {
    const entry = entries[Math.floor(random.nextFraction() ** 2 * entries.length)];
    entry?.restaurant.reviews.push(generateReview(random, entry.menu));
  }
  const restaurants = entries.map((entry) => entry.restaurant);
  for (const { reviews } of restaurants) {
    reviews.sort((first, second) => first.daysAgo - second.daysAgo);
  }
  return insertNotebook(database, restaurants);
}
