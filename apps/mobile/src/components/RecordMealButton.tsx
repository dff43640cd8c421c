import { useNavigation } from '@react-navigation/native';

import { Button } from './Button';

/** The action of an empty state that the first review fills. */
export function RecordMealButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Record a meal"
      icon="microphone"
      onPress={() => navigation.navigate('Record', {})}
    />
  );
}
