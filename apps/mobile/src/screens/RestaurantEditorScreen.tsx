import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function RestaurantEditorScreen() {
  return <ScreenLayout header={<PageHeader title="RestaurantEditor" />}>{null}</ScreenLayout>;
}
