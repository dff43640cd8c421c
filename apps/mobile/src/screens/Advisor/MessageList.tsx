import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenList } from '../../components/ScreenList';
import type { AdvisorMessage } from '../../domain/types';
import type { UnansweredQuestion } from '../../hooks/advisorQuestion';
import { spacing } from '../../theme';
import { AnswerBubble, FailureBubble, PendingBubble, QuestionBubble } from './MessageBubbles';

type ChatItem = AdvisorMessage | UnansweredQuestion;

interface MessageListProps {
  /** Oldest first, and never empty. */
  items: ChatItem[];
  canRetry: boolean;
  onRetry: (question: string) => void;
  footer: ReactElement;
}

/** Scrolls to the start of the newest pair, so that a long answer is read from its beginning. */
export function MessageList({ items, canRetry, onRetry, footer }: MessageListProps) {
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const heightRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const lastIndex = items.length - 1;
  const lastItem = items[lastIndex];
  const lastItemState = lastItem && ('answer' in lastItem ? 'answered' : lastItem.failure);
  const [initialIndex] = useState(lastIndex);

  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: lastIndex, animated: !isMotionReduced });
  }, [lastIndex, lastItemState, isMotionReduced]);

  /** The keyboard or a growing input shortens the list, and must not cover the newest pair. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const offset = listRef.current?.getLayout(lastIndex)?.y;
    if (layout.height < heightRef.current && offset !== undefined) {
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
    heightRef.current = layout.height;
  }

  function renderReply(item: ChatItem) {
    if ('answer' in item) {
      return <AnswerBubble message={item} />;
    }
    if (item.failure === null) {
      return <PendingBubble />;
    }
    return (
      <FailureBubble
        failure={item.failure}
        canRetry={canRetry}
        onRetry={() => onRetry(item.question)}
      />
    );
  }

  return (
    <View style={styles.list} onLayout={handleLayout}>
      <ScreenList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={styles.pair}>
            <QuestionBubble question={item.question} />
            {renderReply(item)}
          </View>
        )}
        ListFooterComponent={footer}
        initialScrollIndex={initialIndex}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  pair: { gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
