import { useNavigation } from '@react-navigation/native';

import type { Person } from '../domain/types';
import { ChoiceChip } from './ChoiceChip';

/** Opens what the person liked and disliked. */
export function PersonChip({ personKey, name }: Pick<Person, 'personKey' | 'name'>) {
  const navigation = useNavigation();
  return (
    <ChoiceChip
      label={name}
      icon="person"
      iconColor="iconMuted"
      onPress={() => navigation.navigate('Person', { personKey })}
    />
  );
}
