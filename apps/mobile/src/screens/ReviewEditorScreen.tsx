import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function ReviewEditorScreen() {
  return <ScreenLayout header={<PageHeader title="ReviewEditor" />}>{null}</ScreenLayout>;
}
