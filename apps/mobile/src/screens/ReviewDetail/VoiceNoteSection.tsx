import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AudioPlayer } from '../../components/AudioPlayer';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import type { Review } from '../../domain/types';
import { spacing } from '../../theme';

export function VoiceNoteSection({ review }: { review: Review }) {
  const { audioPath, audioDurationSec, transcript } = review;
  return (
    <View style={styles.section}>
      <SectionHeading>What you said</SectionHeading>
      <Card style={styles.card}>
        {audioPath === null ? (
          <View style={styles.remoteNote}>
            <Icon name="microphone" color="iconMuted" />
            <AppText preset="caption" color="textSecondary" style={styles.remoteText}>
              The recording is on the phone that made it.
            </AppText>
          </View>
        ) : (
          <AudioPlayer audioPath={audioPath} durationSec={audioDurationSec ?? undefined} />
        )}
        {transcript !== null && (
          <>
            <Divider />
            <AppText selectable>{transcript}</AppText>
          </>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.md },
  remoteNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  remoteText: { flex: 1 },
});
