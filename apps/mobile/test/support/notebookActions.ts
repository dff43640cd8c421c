import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from './userActions';

type ReactTestInstance = ReturnType<typeof screen.getByText>;

export function findRestaurantRow(name: string) {
  return screen.findByLabelText(new RegExp(`^${name}, .*(Dine-in|Takeaway|Both)`));
}

/** Opens Restaurant Detail from Home. */
export async function openRestaurant(name: string): Promise<void> {
  await fireEventAsync.press(await findRestaurantRow(name));
  await screen.findByRole('button', { name: 'Add review' });
}

/** Chooses `title` in the menu of Restaurant Detail. */
export async function chooseRestaurantAction(title: string): Promise<void> {
  await pressButton('More actions');
  await pressButton(title);
}

/** FlashList positions its cells by `index`, and keeps them in their original tree order. */
function getCellIndex(element: ReactTestInstance | null): number {
  if (element === null) {
    throw new Error('The element is not inside a FlashList cell');
  }
  const index: unknown = element.props.index;
  return typeof index === 'number' ? index : getCellIndex(element.parent);
}

/** The first part of each list row's label that matches `pattern`, from top to bottom. */
export function getRowTitles(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => String(row.props.accessibilityLabel).split(', ')[0] ?? '');
}
