import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BarButton, NavigationBar } from '../../components/NavigationBar';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { EditorSession } from '../../domain/editorSession';
import type { RestaurantListing } from '../../domain/types';
import { reviewSchema } from '../../domain/validation';
import { spacing } from '../../theme';
import { DishListField } from './dishes/DishListField';
import { ExitGuard } from './ExitGuard';
import { FieldAnchorContext } from './FieldAnchor';
import { ForWhomField } from './ForWhomField';
import { RatingField } from './RatingField';
import { RestaurantField } from './restaurant/RestaurantField';
import { ReviewTextField } from './ReviewTextField';
import { useErrorScrolling } from './useErrorScrolling';
import { useReviewSubmission } from './useReviewSubmission';
import { VisitFields } from './VisitFields';
import { VoiceNotePanel } from './VoiceNotePanel';

export function ReviewForm({ session }: { session: EditorSession }) {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: session.restoredValues ?? session.initialValues,
    mode: 'onChange',
    shouldFocusError: false,
  });
  const { control } = form;
  const isEdit = session.target.kind === 'saved';
  const [restaurant, setRestaurant] = useState<RestaurantListing | null>();
  const { anchors, scrollRef, contentRef, scrollToFirstError } = useErrorScrolling();
  const submission = useReviewSubmission(form, session, scrollToFirstError);

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      header={
        <NavigationBar
          title={isEdit ? 'Edit review' : 'New review'}
          leading={<BarButton label="Cancel" onPress={() => navigation.goBack()} />}
        />
      }
      footer={<Button label="Save review" onPress={submission.save} isBusy={submission.isSaving} />}
    >
      <FieldAnchorContext value={anchors}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <View style={styles.summaryFields}>
            {session.restoredValues && (
              <Banner icon="clock" message="Picked up where you left off" />
            )}
            {session.voiceNote && <VoiceNotePanel voiceNote={session.voiceNote} />}
            <RestaurantField control={control} onMatchChange={setRestaurant} />
            <RatingField control={control} />
            <VisitFields
              control={control}
              restaurant={restaurant}
              isModeKnown={session.isModeKnown}
            />
          </View>
          <DishListField form={form} restaurantId={restaurant?.id} isEdit={isEdit} />
          <ForWhomField control={control} />
          <ReviewTextField
            control={control}
            name="worked"
            label="What worked"
            placeholder="Worth having again"
            multiline
          />
          <ReviewTextField
            control={control}
            name="skip"
            label="What to skip"
            placeholder="Leave out next time"
            multiline
          />
          <ReviewTextField
            control={control}
            name="notes"
            label="Notes"
            placeholder="The table, the service, the wait"
            multiline
            style={styles.notes}
          />
        </View>
      </FieldAnchorContext>
      <ExitGuard control={control} session={session} submission={submission} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  summaryFields: { gap: spacing.md },
  notes: { minHeight: 96 },
});
