import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AudioPlayer } from '../../components/AudioPlayer';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableArea } from '../../components/PressableArea';
import type { VoiceNote } from '../../domain/editorSession';
import { spacing, useIsLargeText } from '../../theme';

/** The recording and its transcript, collapsed until they are asked for. */
export function VoiceNotePanel({ voiceNote }: { voiceNote: VoiceNote }) {
  const { audioPath, transcript, durationSec, hasFilledForm } = voiceNote;
  const [isExpanded, setIsExpanded] = useState(false);
  const isLargeText = useIsLargeText();
  const title = hasFilledForm ? 'Filled in from your voice note' : 'Your voice note';
  const action = transcript === null ? 'Listen' : 'Transcript';

  return (
    <Card isAi style={styles.panel}>
      <PressableArea
        label={`${title}, ${action}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {!isLargeText && (
          <>
            <Icon name={hasFilledForm ? 'ai' : 'microphone'} size={14} color="aiTitle" />
            <AppText preset="captionStrong" color="aiTitle" style={styles.title}>
              {title}
            </AppText>
          </>
        )}
        <AppText preset="captionStrong" color="aiTitle" style={isLargeText && styles.title}>
          {action}
        </AppText>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={11} color="aiTitle" />
      </PressableArea>
      {isExpanded && (
        <View style={styles.content}>
          {transcript !== null && <AppText selectable>“{transcript}”</AppText>}
          {audioPath !== null && <AudioPlayer audioPath={audioPath} durationSec={durationSec} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 0, paddingHorizontal: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.md },
});
