import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { SectionHeading } from '../../components/SectionHeading';
import { splitPeople } from '../../domain/people';
import { usePeople } from '../../hooks/people';
import { spacing } from '../../theme';
import type { ReviewControl } from './reviewControl';
import { ReviewTextField } from './ReviewTextField';

const EARLIER_PEOPLE_COUNT = 6;

/** One chip for each person. The chips and the text field edit the same text. */
export function ForWhomField({ control }: { control: ReviewControl }) {
  const { field, fieldState } = useController({ control, name: 'forWhom' });
  const [isTyping, setIsTyping] = useState(false);
  const [initialText] = useState(field.value);
  const earlierNames = usePeople(EARLIER_PEOPLE_COUNT).data?.map(({ name }) => name) ?? [];
  const offeredPeople = splitPeople(['Me', ...earlierNames, initialText].join(','));
  const selectedPeople = splitPeople(field.value);

  function renderChip(person: (typeof offeredPeople)[number]) {
    const others = selectedPeople.filter(({ personKey }) => personKey !== person.personKey);
    const isSelected = others.length < selectedPeople.length;
    const peopleAfterPress = isSelected ? others : [...others, person];
    return (
      <ChoiceChip
        key={person.personKey}
        label={person.name}
        isSelected={isSelected}
        onPress={() => field.onChange(peopleAfterPress.map(({ name }) => name).join(', '))}
      />
    );
  }

  const isTextShown = isTyping || fieldState.invalid;
  return (
    <View style={styles.field}>
      <SectionHeading>Who was it for?</SectionHeading>
      <ChipRow>
        {offeredPeople.map(renderChip)}
        {!isTextShown && <ChoiceChip label="Someone else…" onPress={() => setIsTyping(true)} />}
      </ChipRow>
      {isTextShown && (
        <View style={styles.names}>
          <ReviewTextField
            control={control}
            name="forWhom"
            label="Names, separated by commas"
            placeholder="Add a name"
            autoCapitalize="words"
            autoFocus={isTyping}
            onFocus={() => setIsTyping(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  names: { marginTop: spacing.sm },
});
