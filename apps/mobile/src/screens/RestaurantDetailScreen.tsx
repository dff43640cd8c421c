import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function RestaurantDetailScreen() {
  return <ScreenLayout header={<PageHeader title="RestaurantDetail" />}>{null}</ScreenLayout>;
}
