import { MissingRecordScreen } from '../components/MissingRecordScreen';
import { buildInputKey } from '../domain/editorSession';
import { useEditorSession } from '../hooks/editorSession';
import type { StackScreenProps } from '../navigation/routes';
import { ReviewForm } from './ReviewEditor/ReviewForm';

export function ReviewEditorScreen({ route }: StackScreenProps<'ReviewEditor'>) {
  const sessionQuery = useEditorSession(route.params);
  if (!sessionQuery.data) {
    return (
      <MissingRecordScreen
        query={sessionQuery}
        title="Nothing left to edit"
        message="This has already been saved or deleted."
      />
    );
  }
  return <ReviewForm key={buildInputKey(route.params)} session={sessionQuery.data} />;
}
