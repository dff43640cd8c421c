import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp, type TestDevice } from './renderApp';

type TabName = 'Advisor' | 'Search' | 'Settings';

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: TabName): Promise<void> {
  await fireEventAsync.press(screen.getByText(name));
  await screen.findByRole('heading', { name });
}

export async function launchOnTab(device: TestDevice, name: TabName): Promise<void> {
  await renderApp(device);
  await openTab(name);
}
