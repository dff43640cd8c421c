import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function PersonScreen() {
  return <ScreenLayout header={<PageHeader title="Person" />}>{null}</ScreenLayout>;
}
