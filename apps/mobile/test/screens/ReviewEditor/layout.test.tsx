import { screen } from '@testing-library/react-native';
import { Dimensions, Keyboard, StyleSheet, type ViewStyle } from 'react-native';

import { createTestDevice } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { openBlankEditor, openFinishedDraft } from './editorActions';

function getStyle({ props }: ReturnType<typeof screen.getByLabelText>): ViewStyle {
  return StyleSheet.flatten(props.style as ViewStyle);
}

// At the preset's font scale of 2 the fields are stacked, and these tests are about their rows.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

// Unlike a browser, Yoga gives all free width to a content-sized row whose children grow.
describe('a row beside other content', () => {
  test('the verdicts of a collapsed dish do not grow', async () => {
    await openFinishedDraft(await createTestDevice(), {
      dishes: [{ name: 'Chowder', verdict: 'liked', rating: null }],
    });

    expect(getStyle(screen.getByLabelText('Liked, Chowder')).flexGrow).toBeUndefined();
  });

  test('the mode selector has a basis that leaves room for the date', async () => {
    await openBlankEditor(await createTestDevice());

    expect(getStyle(screen.getByLabelText('Dine-in or takeaway')).flexBasis).toBeLessThan(390 / 2);
  });
});

test('opening the calendar dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openBlankEditor(await createTestDevice());

  await pressButton('Today, change the date');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
