import { act, screen } from '@testing-library/react-native';

import * as appText from '../../../src/components/AppText';
import * as appTextInput from '../../../src/components/AppTextInput';
import { listUnsavedInputs } from '../../../src/database/unsavedInput';
import { createTestDevice } from '../../support/renderApp';
import { addReview, buildDish } from '../../support/reviewBuilders';
import { pressButton, typeText } from '../../support/userActions';
import { openValidEditor } from './editorActions';

// Every part of the Editor renders text or an input, so these two spies see each part that renders.
const renderText = jest.spyOn(appText, 'AppText');
const renderInput = jest.spyOn(appTextInput, 'AppTextInput');

/** Types a second character into the field, and returns the labels and texts that rendered. */
async function listRendersForKeystroke(label: string) {
  const { database, ...device } = await createTestDevice();
  const dishes = [buildDish('Chowder', 'liked'), buildDish('Slaw', 'neutral')];
  await addReview(database, { restaurantName: 'Harbour Grill', dishes });
  await openValidEditor({ database, ...device });
  await pressButton(/^Add Chowder/);
  await pressButton(/^Add Slaw/);
  await pressButton(/^Chowder, Liked/);
  await typeText(label, 'a');
  await screen.findByDisplayValue('a');
  await act(() => listUnsavedInputs(database));
  renderText.mockClear();
  renderInput.mockClear();

  await typeText(label, 'ab');
  await act(() => listUnsavedInputs(database));

  return {
    inputs: [...new Set(renderInput.mock.calls.map(([props]) => props.label))],
    texts: [...new Set(renderText.mock.calls.map(([props]) => props.children))],
  };
}

test.each(['Notes', 'What worked', 'Note on this dish'])(
  'a keystroke in "%s" renders that field alone',
  async (label) => {
    expect(await listRendersForKeystroke(label)).toEqual({ inputs: [label], texts: [label] });
  },
);
