import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { Banner } from '../../components/Banner';
import { parseStoredInput } from '../../domain/editorSession';
import { useDrafts } from '../../hooks/drafts';
import { useUnsavedInputs } from '../../hooks/unsavedInput';

/** Offers the newest unsaved review again. One that belongs to a draft is offered by the draft. */
export function UnsavedReviewBanner() {
  const navigation = useNavigation();
  const draftIds = useDrafts().data?.map(({ id }) => id);
  const { data: unsavedInputs = [], refetch } = useUnsavedInputs();
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const storedInput = unsavedInputs
    .map(({ input }) => parseStoredInput(input))
    .find((input) => input !== null && draftIds?.includes(input.reviewId) === false);
  if (!storedInput) {
    return null;
  }
  const restaurantName = storedInput.values.restaurantName.trim();
  return (
    <Banner
      icon="edit"
      message={restaurantName ? `Finish your review of ${restaurantName}` : 'Finish your review'}
      onPress={() => navigation.navigate('ReviewEditor', storedInput.target)}
    />
  );
}
