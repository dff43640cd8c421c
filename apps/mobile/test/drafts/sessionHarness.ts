import { RecordingSession, type RecordingState } from '../../src/drafts/RecordingSession';
import type { TestDevice } from '../support/renderApp';
import { advanceTime } from './queueHarness';

/** Opens a session, as the Record screen does, and lets it start. */
export async function openSession(
  { database, services }: TestDevice,
  restaurantId: string | null = null,
) {
  const states: RecordingState[] = [];
  const session = new RecordingSession({
    ...services,
    database,
    restaurantId,
    ensureRecovered: () => Promise.resolve(),
    onStateChanged: (state) => states.push(state),
  });
  const closeSession = session.open();
  await advanceTime();
  return { session, closeSession, getState: () => states.at(-1) };
}
