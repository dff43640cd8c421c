import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function ReviewDetailScreen() {
  return <ScreenLayout header={<PageHeader title="ReviewDetail" />}>{null}</ScreenLayout>;
}
