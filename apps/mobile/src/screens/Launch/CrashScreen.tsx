import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StateView } from '../../components/StateView';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ScreenLayout>
      <StateView
        icon="warning"
        tone="error"
        title="Something went wrong"
        message="Your reviews and voice notes are safe on this phone."
      >
        <Button label="Back to my notebook" onPress={() => resetErrorBoundary()} />
      </StateView>
    </ScreenLayout>
  );
}
