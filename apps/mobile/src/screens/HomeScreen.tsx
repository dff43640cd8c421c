import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function HomeScreen() {
  return <ScreenLayout header={<PageHeader title="Restaurants" />}>{null}</ScreenLayout>;
}
