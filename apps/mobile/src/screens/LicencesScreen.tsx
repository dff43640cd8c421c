import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function LicencesScreen() {
  return <ScreenLayout header={<PageHeader title="Licences" />}>{null}</ScreenLayout>;
}
