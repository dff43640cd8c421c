import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageIntroduction } from '../../components/PageIntroduction';
import { spacing, useIsLargeText } from '../../theme';
import { IconDisc } from './IllustrationParts';
import type { OnboardingCard } from './onboardingCards';

/** On a shorter screen, an illustration above the text would push the text out of view. */
const MIN_HEIGHT_FOR_LEADING_ILLUSTRATION = 720;

interface OnboardingPageProps {
  card: OnboardingCard;
  isCurrent: boolean;
  /** Controls that follow the text. */
  children?: ReactNode;
}

export function OnboardingPage({ card, isCurrent, children }: OnboardingPageProps) {
  const { title, message, icon, Illustration } = card;
  const { width, height, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isShort = height / fontScale < MIN_HEIGHT_FOR_LEADING_ILLUSTRATION;
  return (
    <View aria-hidden={!isCurrent} style={{ width }}>
      <ScrollView contentContainerStyle={styles.content}>
        {isLargeText ? <IconDisc icon={icon} /> : !isShort && <Illustration />}
        <View style={styles.text}>
          <PageIntroduction title={title} message={message} />
          {children}
        </View>
        {!isLargeText && isShort && <Illustration />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: { gap: spacing.sm },
});
