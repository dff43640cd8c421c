import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AudioPlayer } from '../../components/AudioPlayer';
import { SectionHeading } from '../../components/SectionHeading';
import type { Review } from '../../domain/types';
import { createThemedStyles, spacing } from '../../theme';

export function VoiceNoteSection({ review: { audioPath, transcript } }: { review: Review }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeading>What you said</SectionHeading>
      {audioPath !== null && <AudioPlayer audioPath={audioPath} />}
      {transcript !== null && (
        <View style={styles.transcript}>
          <AppText selectable>{transcript}</AppText>
        </View>
      )}
      {audioPath === null && (
        <AppText preset="caption" color="textSecondary">
          The recording is on the phone that made it.
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.md },
  transcript: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.border },
}));
