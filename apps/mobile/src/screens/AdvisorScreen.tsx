import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function AdvisorScreen() {
  return <ScreenLayout header={<PageHeader title="Advisor" />}>{null}</ScreenLayout>;
}
