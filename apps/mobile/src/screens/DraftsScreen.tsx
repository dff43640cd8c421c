import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function DraftsScreen() {
  return <ScreenLayout header={<PageHeader title="Drafts" />}>{null}</ScreenLayout>;
}
