import { Banner } from '../../components/Banner';

export function SettingErrorBanner() {
  return <Banner tone="error" icon="warning" message="Couldn’t change this setting. Try again." />;
}
