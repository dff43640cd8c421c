import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  areValuesEqual,
  buildInputKey,
  serializeValues,
  type EditorSession,
  type StoredInput,
} from '../../domain/editorSession';
import type { ReviewValues } from '../../domain/validation';
import { useDeleteDraft } from '../../hooks/drafts';
import { useSaveReview } from '../../hooks/reviews';
import { useUnsavedInputWriter } from '../../hooks/unsavedInput';
import { useServices } from '../../services/ServicesContext';
import type { ReviewFormMethods } from './reviewControl';

export type ReviewSubmission = ReturnType<typeof useReviewSubmission>;

/** Stores the input after every change, until the session ends by a save, discard or postponement. */
export function useReviewSubmission(
  { subscribe, handleSubmit, getValues }: ReviewFormMethods,
  { target, reviewId, editedReview, initialValues }: EditorSession,
  onInvalid: (errors: FieldErrors<ReviewValues>) => Promise<void>,
) {
  const navigation = useNavigation();
  const { dialogs, haptics } = useServices();
  const { storeInput, discardInput } = useUnsavedInputWriter();
  const saveReview = useSaveReview();
  const deleteDraft = useDeleteDraft();
  const hasEndedRef = useRef(false);
  const inputKey = buildInputKey(target);
  const draftId = target.kind === 'draft' ? target.draftId : undefined;

  const writeInput = useCallback(() => {
    const values = getValues();
    const input: StoredInput = { target, reviewId, editedReview, values };
    return areValuesEqual(values, initialValues)
      ? discardInput(inputKey)
      : storeInput(inputKey, input);
  }, [
    getValues,
    target,
    reviewId,
    editedReview,
    initialValues,
    inputKey,
    storeInput,
    discardInput,
  ]);

  useEffect(() => {
    let writtenSnapshot = serializeValues(getValues());
    let isWriting = false;

    // Changes made during a write share the next one, so that Save never waits behind a backlog.
    async function writeChanges() {
      isWriting = true;
      while (!hasEndedRef.current && serializeValues(getValues()) !== writtenSnapshot) {
        writtenSnapshot = serializeValues(getValues());
        // The input is still on screen if this write fails, and Save reports the cause.
        await writeInput().catch(() => {});
      }
      isWriting = false;
    }

    return subscribe({
      formState: { values: true },
      callback() {
        if (!isWriting) {
          void writeChanges();
        }
      },
    });
  }, [subscribe, getValues, writeInput]);

  /** Runs `operation` at most once at a time. After a failure the session continues. */
  async function endSession(operation: () => Promise<void>, failureTitle: string) {
    if (hasEndedRef.current) {
      return;
    }
    hasEndedRef.current = true;
    try {
      await operation();
    } catch {
      hasEndedRef.current = false;
      await dialogs.showMessage(
        failureTitle,
        'Everything you entered is still here. Check that your phone has free space, then try again.',
      );
    }
  }

  const saveValidReview = () =>
    endSession(async () => {
      const { restaurantId } = await saveReview.mutateAsync({
        reviewId,
        values: getValues(),
        draftId,
        editedReview,
        unsavedInputKey: inputKey,
      });
      haptics.triggerFeedback('success');
      const savedAt = Date.now();
      navigation.dispatch(StackActions.popTo('RestaurantDetail', { restaurantId, savedAt }));
    }, 'Your review wasn’t saved');

  function showErrors(errors: FieldErrors<ReviewValues>) {
    haptics.triggerFeedback('warning');
    void onInvalid(errors);
  }

  return {
    isSaving: saveReview.isPending,
    hasEnded: () => hasEndedRef.current,
    save() {
      Keyboard.dismiss();
      void handleSubmit(saveValidReview, showErrors)();
    },
    /** Deletes the stored input and the draft with its audio, and then calls `leave`. */
    discard: (leave: () => void) =>
      void endSession(async () => {
        if (draftId !== undefined) {
          await deleteDraft.mutateAsync(draftId);
        }
        await discardInput(inputKey);
        leave();
      }, 'That couldn’t be discarded'),
    /** Keeps the input and the draft, and then calls `leave`. */
    postpone: (leave: () => void) =>
      void endSession(async () => {
        await writeInput();
        leave();
      }, 'That couldn’t be kept for later'),
  };
}
