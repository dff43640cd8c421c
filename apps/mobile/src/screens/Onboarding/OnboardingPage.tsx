import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageIntroduction } from '../../components/PageIntroduction';
import { useScrollEdgeProps } from '../../components/ScrollEdges';
import { spacing, useIsLargeText } from '../../theme';
import { IconDisc } from './IllustrationParts';
import type { OnboardingCard } from './onboardingCards';

/** On a shorter screen, a full illustration would push the text out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 740;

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
  const isShort = height < MIN_FULL_LAYOUT_HEIGHT;
  const edgeProps = useScrollEdgeProps(isCurrent);
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { width }]}>
      <ScrollView
        {...edgeProps}
        contentContainerStyle={[styles.content, isShort && styles.shortContent]}
      >
        {!isLargeText && <Illustration isCompact={height / fontScale < MIN_FULL_LAYOUT_HEIGHT} />}
        {isLargeText && !isShort && <IconDisc icon={icon} />}
        <View style={styles.text}>
          <PageIntroduction title={title} message={message} />
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  shortContent: { gap: spacing.lg, paddingTop: 0, paddingBottom: spacing.xs },
  text: { gap: spacing.sm },
});
