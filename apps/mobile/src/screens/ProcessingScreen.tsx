import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function ProcessingScreen() {
  return <ScreenLayout header={<PageHeader title="Processing" />}>{null}</ScreenLayout>;
}
