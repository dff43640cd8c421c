import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function RecordScreen() {
  return <ScreenLayout header={<PageHeader title="Record" />}>{null}</ScreenLayout>;
}
