import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { AudioPlayer } from '../../components/AudioPlayer';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Draft } from '../../domain/types';
import type { AutoStopReason } from '../../drafts/RecordingMonitor';
import { useIsOnline } from '../../hooks/connectivity';
import { spacing } from '../../theme';
import { useDraftActions } from '../Drafts/useDraftActions';
import { describeProgress } from './describeProgress';
import { ProcessingBar } from './ProcessingBar';
import { ProcessingStep } from './ProcessingStep';

const MAX_TRANSCRIPT_LINE_COUNT = 8;

const stopMessages: Record<AutoStopReason, string> = {
  timeLimit: 'Recording stopped at 5 minutes. It’s all saved.',
  interruption: 'Recording was interrupted. What you said up to then is saved.',
};

interface ProcessingViewProps {
  draft: Draft;
  stopReason: AutoStopReason | undefined;
  onTypeManually: () => void;
  onRecordAgain: () => void;
}

export function ProcessingView({
  draft,
  stopReason,
  onTypeManually,
  onRecordAgain,
}: ProcessingViewProps) {
  const { retryDraft, confirmDelete } = useDraftActions(draft);
  const { title, message, isHalted, transcribing, structuring } = describeProgress(
    draft,
    useIsOnline(),
  );
  useAnnouncement(title);

  const deleteButton = (
    <IconButton
      icon="delete"
      label="Delete voice note"
      color="textSecondary"
      onPress={() => void confirmDelete()}
    />
  );

  return (
    <ScreenLayout
      header={
        <ProcessingBar
          trailing={isHalted && <View style={styles.deleteButton}>{deleteButton}</View>}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          {isHalted && <Button label="Retry" icon="retry" onPress={() => void retryDraft()} />}
          <Button label="Type manually" variant="tinted" onPress={onTypeManually} />
        </>
      }
    >
      <View style={styles.titles}>
        <AppText role="heading" preset="pageTitle">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {stopReason && <Banner icon="info" message={stopMessages[stopReason]} />}
      <View>
        <ProcessingStep title="Transcribing" hasNextStep {...transcribing}>
          {draft.errorCode === 'no_speech' && (
            <TextButton label="Record again" icon="microphone" onPress={onRecordAgain} />
          )}
          {draft.transcript !== null && (
            <Animated.View entering={FadeIn}>
              <Card>
                <AppText preset="quote" numberOfLines={MAX_TRANSCRIPT_LINE_COUNT}>
                  “{draft.transcript}”
                </AppText>
              </Card>
            </Animated.View>
          )}
        </ProcessingStep>
        <ProcessingStep title="Structuring" {...structuring} />
        {isHalted && (
          <Card style={styles.playerCard}>
            <AudioPlayer audioPath={draft.audioPath} durationSec={draft.durationSec} />
          </Card>
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xl },
  titles: { gap: spacing.sm },
  // Aligns the icon, not its touch target, with the gutter.
  deleteButton: { marginRight: -spacing.md },
  playerCard: { paddingVertical: spacing.md },
});
