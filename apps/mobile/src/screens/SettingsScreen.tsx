import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function SettingsScreen() {
  return <ScreenLayout header={<PageHeader title="Settings" />}>{null}</ScreenLayout>;
}
