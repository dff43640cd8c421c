import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { openNotebookDatabase } from '../../src/database/openNotebookDatabase';
import { updateSettings } from '../../src/database/settings';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeApiServer } from '../fakes/FakeApiServer';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** A device past onboarding. Arrange its database, services and API before `renderApp`. */
export async function createTestDevice() {
  const services = createFakeServices();
  const database = await openNotebookDatabase(await services.openDatabase());
  await updateSettings(database, { onboardingDone: true });
  return { services, database, api: new FakeApiServer() };
}

/** Launches the whole app and waits for its first screen. */
export async function renderApp({ services }: TestDevice): Promise<void> {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
}
