import { useNavigation } from '@react-navigation/native';

import type { Draft } from '../../domain/types';

/** A finished draft opens in the Editor. Any other opens in Processing, which offers typing. */
export function useOpenDraft(): (draft: Draft) => void {
  const navigation = useNavigation();
  return ({ id: draftId, status }) => {
    if (status === 'done') {
      navigation.navigate('ReviewEditor', { kind: 'draft', draftId });
    } else {
      navigation.navigate('Processing', { draftId });
    }
  };
}
