import { BarButton, NavigationBar } from '../components/NavigationBar';
import { useRecordingSession } from '../hooks/recording';
import type { StackScreenProps } from '../navigation/routes';
import { ThemeProvider } from '../theme';
import { RecorderView } from './Record/RecorderView';
import { RecordingBadge } from './Record/RecordingBadge';
import { RecordingProblemView } from './Record/RecordingProblemView';
import { useRecordExit } from './Record/useRecordExit';

/** Always dark, so that it does not light up a dim restaurant. */
export function RecordScreen({ navigation, route }: StackScreenProps<'Record'>) {
  const { restaurantId } = route.params;
  const { session, state } = useRecordingSession(restaurantId);
  useRecordExit(navigation, session, state);

  const header = (
    <NavigationBar
      leading={<BarButton label="Cancel" onPress={() => navigation.goBack()} />}
      trailing={state.phase === 'recording' && <RecordingBadge />}
    />
  );

  return (
    <ThemeProvider appearance="dark">
      {state.phase === 'failed' ? (
        <RecordingProblemView
          header={header}
          problem={state.problem}
          session={session}
          onTypeInstead={() => navigation.replace('ReviewEditor', { kind: 'new', restaurantId })}
        />
      ) : (
        <RecorderView
          header={header}
          phase={state.phase}
          session={session}
          restaurantId={restaurantId}
        />
      )}
    </ThemeProvider>
  );
}
