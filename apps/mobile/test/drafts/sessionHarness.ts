import { RecordingSession, type RecordingState } from '../../src/drafts/RecordingSession';
import { advanceTime } from '../support/fakeTimers';
import type { TestDevice } from '../support/renderApp';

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
