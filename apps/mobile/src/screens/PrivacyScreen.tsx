import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function PrivacyScreen() {
  return <ScreenLayout header={<PageHeader title="Privacy" />}>{null}</ScreenLayout>;
}
