import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { getNamePreset } from '../../components/getNamePreset';
import { Icon } from '../../components/Icon';
import { KindCaption } from '../../components/KindCaption';
import { joinDetails, kindLabels } from '../../components/labels';
import { PersonChip } from '../../components/PersonChip';
import { PressableArea } from '../../components/PressableArea';
import { SectionHeading } from '../../components/SectionHeading';
import { StarRow } from '../../components/StarRow';
import { formatFullDate } from '../../domain/dates';
import { splitPeople } from '../../domain/people';
import type { Review } from '../../domain/types';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function ReviewHeader({ review }: { review: Review }) {
  const navigation = useNavigation<StackScreenProps<'ReviewDetail'>['navigation']>();
  const { restaurantId, restaurantName } = review;
  const people = splitPeople(review.forWhom);
  return (
    <View style={styles.header}>
      <View>
        <PressableArea
          label={`${restaurantName}, open restaurant`}
          onPress={() => navigation.navigate('RestaurantDetail', { restaurantId }, { pop: true })}
          style={styles.titleLine}
        >
          <AppText role="heading" preset={getNamePreset(restaurantName)} style={styles.title}>
            {restaurantName}
          </AppText>
          <Icon name="chevronRight" size={15} color="iconMuted" />
        </PressableArea>
        <KindCaption
          kind={review.mode}
          text={joinDetails([kindLabels[review.mode], formatFullDate(review.visitDate)])}
        />
      </View>
      <StarRow rating={review.rating} size={26} />
      {people.length > 0 && (
        <View style={styles.people}>
          <SectionHeading>Who it was for</SectionHeading>
          <ChipRow>
            {people.map(({ personKey, name }) => (
              <PersonChip key={personKey} personKey={personKey} name={name} />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flexShrink: 1 },
  people: { gap: spacing.xs, marginTop: spacing.md, marginBottom: -spacing.xs },
});
