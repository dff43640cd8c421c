import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';

export function OnboardingScreen() {
  return <ScreenLayout header={<PageHeader title="Onboarding" />}>{null}</ScreenLayout>;
}
