import { screen, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';

import { version } from '../../../package.json';
import { getSettings } from '../../../src/database/settings';
import { getToday } from '../../../src/domain/dates';
import { darkColors } from '../../../src/theme';
import { createTestDevice } from '../../support/renderApp';
import { addReview } from '../../support/reviewBuilders';
import { launchOnTab, pressButton, pressControl } from '../../support/userActions';

const EXPORT_LABEL = /^Export CSV, 1 review/;

async function openSettingsWithReview() {
  const device = await createTestDevice();
  await addReview(device.database);
  await launchOnTab(device, 'Settings');
  return device;
}

describe('Export CSV', () => {
  test('is disabled without reviews', async () => {
    await launchOnTab(await createTestDevice(), 'Settings');

    expect(await screen.findByLabelText('Export CSV, Nothing to export')).toBeDisabled();
  });

  test('opens the share sheet with the dated file', async () => {
    const { services } = await openSettingsWithReview();
    const expectedPath = `/exports/reviews-${getToday()}.csv`;

    await pressButton(EXPORT_LABEL);

    await waitFor(() =>
      expect(services.shareSheet.shareFile).toHaveBeenCalledWith(expectedPath, 'text/csv'),
    );
    expect(await services.files.readTextFile(expectedPath)).toContain('Blue Lantern');
  });

  test('is disabled while an export runs', async () => {
    const { services } = await openSettingsWithReview();
    services.shareSheet.shareFile.mockReturnValue(new Promise(() => undefined));

    await pressButton(EXPORT_LABEL);

    expect(await screen.findByLabelText('Export CSV, Preparing your file…')).toBeDisabled();
  });

  test('shows a failure until a retry succeeds', async () => {
    const { services } = await openSettingsWithReview();
    jest.spyOn(services.files, 'writeTextFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton(EXPORT_LABEL);
    await screen.findByText(/^Couldn’t export/);

    await pressButton(EXPORT_LABEL);

    await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1));
    expect(screen.queryByText(/^Couldn’t export/)).toBeNull();
  });
});

describe('Appearance', () => {
  test('Dark recolours the app and is stored', async () => {
    const { database } = await openSettingsWithReview();

    await pressControl('radio', 'Dark');

    await screen.findByRole('radio', { name: 'Dark', checked: true });
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: darkColors.text,
    });
    expect(await getSettings(database)).toMatchObject({ appearance: 'dark' });
  });

  test('a choice that cannot be stored is reverted with a message', async () => {
    const { database } = await openSettingsWithReview();
    await sql`PRAGMA query_only = ON`.execute(database);

    await pressControl('radio', 'Dark');

    expect(await screen.findByText(/^Couldn’t change this setting/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('About', () => {
  test('shows the version', async () => {
    await openSettingsWithReview();

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  test('Privacy says what goes to the AI service', async () => {
    await openSettingsWithReview();

    await pressButton(/^Privacy/);

    expect(await screen.findByText(/who it was for, including any names/)).toBeOnTheScreen();
  });

  test('a licence expands to its full text', async () => {
    await openSettingsWithReview();
    await pressButton('Licences');

    await pressButton('Font Awesome Free icons, CC-BY-4.0');

    expect(await screen.findByText(/Attribution 4\.0 International/)).toBeOnTheScreen();
  });
});
