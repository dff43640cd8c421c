import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { Button } from './Button';
import { DetailBar } from './DetailBar';
import { QueryFallback } from './QueryFallback';
import { ScreenLayout } from './ScreenLayout';
import { StateView } from './StateView';
import { useAnnouncement } from './useAnnouncement';

interface MissingRecordScreenProps {
  /** A query for one record, whose `data` is null once the record is deleted. */
  query: UseQueryResult;
  title: string;
  message: string;
}

/** What a record's screen shows while the record is loading, unreadable or deleted. */
export function MissingRecordScreen({ query, title, message }: MissingRecordScreenProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDeleted = query.data === null;
  useAnnouncement(isDeleted && isFocused ? title : null);
  return (
    <ScreenLayout header={<DetailBar />}>
      {isDeleted ? (
        <StateView icon="delete" tone="muted" title={title} message={message}>
          <Button label="Go back" variant="tinted" onPress={() => navigation.goBack()} />
        </StateView>
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}
