import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { spacing, useIsLargeText } from '../../theme';
import type { PrivacySection } from './privacyText';

export function PrivacySectionView({ title, icon, paragraphs, requests = [] }: PrivacySection) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        {!isLargeText && <Icon name={icon} size={17} color="primary" />}
        <AppText role="heading" preset="rowTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {requests.map((request) => (
        <Card key={request.title} isAi style={styles.request}>
          <AppText preset="bodyStrong" color="aiTitle">
            {request.title}
          </AppText>
          <AppText>{request.content}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xl },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  request: { gap: spacing.xs },
});
