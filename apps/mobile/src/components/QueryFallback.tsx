import { Button } from './Button';
import { SkeletonList } from './SkeletonList';
import { StateView } from './StateView';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => Promise<unknown> };
}

/** What to show for a database query that has no data yet: placeholders, or the error. */
export function QueryFallback({ query }: QueryFallbackProps) {
  if (!query.isError) {
    return <SkeletonList />;
  }
  return (
    <StateView
      icon="warning"
      tone="error"
      title="This didn’t load"
      message="Your notebook is safe. Try again, and reopen the app if it keeps happening."
    >
      <Button label="Try again" variant="tinted" onPress={() => void query.refetch()} />
    </StateView>
  );
}
