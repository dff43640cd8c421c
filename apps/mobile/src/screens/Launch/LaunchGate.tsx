import { useEffect, type ReactNode } from 'react';

import { useDeviceStateBridge } from '../../hooks/connectivity';
import { DatabaseContext } from '../../hooks/DatabaseContext';
import { useSettings } from '../../hooks/settings';
import { useOpenedDatabase } from '../../hooks/useOpenedDatabase';
import { useServices } from '../../services/ServicesContext';
import { ThemeProvider } from '../../theme';
import { LaunchScreen } from './LaunchScreen';

/** Renders `children` once the database is open and the settings are loaded. */
export function LaunchGate({ children }: { children: ReactNode }) {
  useDeviceStateBridge();
  const databaseQuery = useOpenedDatabase();
  if (databaseQuery.data === undefined) {
    return <LaunchScreen query={databaseQuery} />;
  }
  return (
    <DatabaseContext value={databaseQuery.data}>
      <SettingsGate>{children}</SettingsGate>
    </DatabaseContext>
  );
}

function SettingsGate({ children }: { children: ReactNode }) {
  const { systemAppearance } = useServices();
  const settingsQuery = useSettings();
  const appearance = settingsQuery.data?.appearance;

  useEffect(() => {
    if (appearance !== undefined) {
      systemAppearance.setColorScheme(appearance);
    }
  }, [appearance, systemAppearance]);

  if (appearance === undefined) {
    return <LaunchScreen query={settingsQuery} />;
  }
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}
