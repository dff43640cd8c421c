import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { DetailBar } from '../components/DetailBar';
import { DishEntryRow } from '../components/DishEntryRow';
import { MissingRecordScreen } from '../components/MissingRecordScreen';
import { BarButton } from '../components/NavigationBar';
import { ScreenLayout } from '../components/ScreenLayout';
import { SectionHeading } from '../components/SectionHeading';
import type { Review } from '../domain/types';
import { useDeleteReview, useReview } from '../hooks/reviews';
import type { StackScreenProps } from '../navigation/routes';
import { useServices } from '../services/ServicesContext';
import { spacing } from '../theme';
import { ReviewHeader } from './ReviewDetail/ReviewHeader';
import { ReviewNotes } from './ReviewDetail/ReviewNotes';
import { VoiceNoteSection } from './ReviewDetail/VoiceNoteSection';

export function ReviewDetailScreen({ navigation, route }: StackScreenProps<'ReviewDetail'>) {
  const { reviewId } = route.params;
  const { dialogs } = useServices();
  const reviewQuery = useReview(reviewId);
  const deleteReview = useDeleteReview();
  const review = reviewQuery.data;

  async function confirmDeletion({ audioPath }: Review) {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this review?',
      message: audioPath
        ? 'This also deletes its recording. It can’t be undone.'
        : 'This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // The screen closes first, so that it does not show the review as missing.
    navigation.goBack();
    try {
      await deleteReview.mutateAsync(reviewId);
      AccessibilityInfo.announceForAccessibility('Review deleted');
    } catch {
      await dialogs.showMessage('Couldn’t delete this review', 'Try again.');
    }
  }

  if (!review) {
    return (
      <MissingRecordScreen
        query={reviewQuery}
        title="This review is gone"
        message="It was deleted, here or on another phone."
      />
    );
  }

  return (
    <ScreenLayout
      header={
        <DetailBar
          trailing={
            <BarButton
              label="Edit"
              onPress={() => navigation.navigate('ReviewEditor', { kind: 'saved', reviewId })}
            />
          }
        />
      }
      contentStyle={styles.content}
    >
      <ReviewHeader review={review} />
      {review.dishes.length > 0 && (
        <View>
          <SectionHeading>Dishes</SectionHeading>
          {review.dishes.map((dish) => (
            <DishEntryRow key={dish.id} title={dish.name} entry={dish} />
          ))}
        </View>
      )}
      <ReviewNotes review={review} />
      {review.source === 'voice' && <VoiceNoteSection review={review} />}
      <Button
        label="Delete review"
        icon="delete"
        variant="destructive"
        onPress={() => void confirmDeletion(review)}
        style={styles.deleteButton}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: 0 },
  deleteButton: { marginTop: 'auto' },
});
