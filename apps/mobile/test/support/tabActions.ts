import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type TestDevice } from './renderApp';

export async function launchOnTab(device: TestDevice, name: 'Search' | 'Settings'): Promise<void> {
  await renderApp(device);
  fireEvent.press(screen.getByText(name));
  await screen.findByRole('heading', { name });
}

export function typeSearchText(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Search your notebook'), text);
}
