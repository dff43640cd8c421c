import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function SearchScreen() {
  return <ScreenLayout header={<PageHeader title="Search" />}>{null}</ScreenLayout>;
}
