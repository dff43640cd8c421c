import fc from 'fast-check';
import type * as Uuid from 'uuid';

import { groupBy } from '../../src/domain/groupBy';
import { installFakeClock } from './support/clock';
import { history } from './support/histories';
import { Simulation, type UserWrite } from './support/Simulation';
import type { SyncDevice } from './support/SyncDevice';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 20);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_HISTORY_MS = 10_000;

// Ids decide ties and duplicate merges, so a seed reproduces a failure only if they repeat too.
let mockIdCount = 0;
jest.mock('uuid', () => {
  const uuid = jest.requireActual<typeof Uuid>('uuid');
  return { ...uuid, v4: () => uuid.v5(String(mockIdCount++), uuid.NIL) };
});

installFakeClock();

async function readNotebook(device: SyncDevice) {
  const reviews = await device.listReviews();
  return {
    restaurants: await device.listRestaurants(),
    reviews: reviews.map((review) => ({
      ...review,
      dishes: review.dishes.map(({ id, ...dish }) => dish),
    })),
  };
}

/** The notes that a review may end with; null means deleted. */
function listAllowedOutcomes(writes: UserWrite[], deleteAllTimeMs: number): (string | null)[] {
  const lastTimeMs = Math.max(...writes.map(({ timeMs }) => timeMs));
  const lastNotes = writes.filter(({ timeMs }) => timeMs === lastTimeMs).map(({ notes }) => notes);
  if (lastNotes.includes(null)) return [null];
  // "Delete all data" also covers older reviews that the deleting device pulls afterwards.
  return lastTimeMs <= deleteAllTimeMs ? [...lastNotes, null] : lastNotes;
}

async function assertFinalState(simulation: Simulation) {
  const notebooks = await Promise.all(simulation.devices.map(readNotebook));
  for (const notebook of notebooks) {
    expect(notebook).toEqual(notebooks[0]);

    const nameKeys = notebook.restaurants.map(({ nameKey }) => nameKey);
    expect(nameKeys).toEqual([...new Set(nameKeys)]);

    for (const [reviewId, writes] of groupBy(simulation.userWrites, (write) => write.reviewId)) {
      const notes = notebook.reviews.find(({ id }) => id === reviewId)?.notes ?? null;
      expect(listAllowedOutcomes(writes, simulation.deleteAllTimeMs)).toContain(notes);
    }
  }
}

test(
  'three devices converge on the last save or deletion of every review',
  () =>
    fc.assert(
      fc.asyncProperty(history, async ({ clockOffsetDays, steps }) => {
        mockIdCount = 0;
        const simulation = await Simulation.create(clockOffsetDays);
        try {
          for (const step of steps) await simulation.runStep(step);
          await simulation.syncUntilIdle();
          await assertFinalState(simulation);
        } finally {
          simulation.close();
        }
      }),
      { numRuns: HISTORY_COUNT, seed: SEED },
    ),
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
