import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StateView } from '../../components/StateView';
import { ThemeProvider } from '../../theme';

interface LaunchScreenProps {
  query: { isError: boolean; refetch: () => Promise<unknown> };
}

/** Stands in for the app until `query` has data: blank while it loads, and then its failure. */
export function LaunchScreen({ query }: LaunchScreenProps) {
  return (
    <ThemeProvider appearance="system">
      <ScreenLayout>
        {query.isError && (
          <StateView
            icon="warning"
            tone="error"
            title="Your notebook didn’t open"
            message="Nothing has been deleted. Check that your phone has free space and that Aftertaste is up to date. Don’t uninstall the app: that would remove your reviews."
          >
            <Button label="Try again" onPress={() => void query.refetch()} />
          </StateView>
        )}
      </ScreenLayout>
    </ThemeProvider>
  );
}
