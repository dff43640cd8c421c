import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScreenLayout } from '../../components/ScreenLayout';
import { MIN_RECORDING_MS } from '../../domain/duration';
import type { RecordingSession, RecordingState } from '../../drafts/RecordingSession';
import { useRestaurant } from '../../hooks/restaurants';
import { spacing, useIsLargeText } from '../../theme';
import { LiveWaveform } from './LiveWaveform';
import { RecordButton } from './RecordButton';
import { RecordingTimer } from './RecordingTimer';

interface RecorderViewProps {
  header: ReactNode;
  phase: RecordingState['phase'];
  session: RecordingSession;
  restaurantId: string | undefined;
}

export function RecorderView({ header, phase, session, restaurantId }: RecorderViewProps) {
  const isLargeText = useIsLargeText();
  const restaurantName = useRestaurant(restaurantId).data?.name;
  const [wasStopEarly, setWasStopEarly] = useState(false);

  // A tap in the first second is usually the second half of a double tap on Record.
  function handleStop() {
    if (session.monitor.progress.elapsedMs < MIN_RECORDING_MS) setWasStopEarly(true);
    else void session.stopRecording();
  }

  const prompt = (
    <AppText color="textSecondary" isCentered style={styles.prompt}>
      Say {restaurantId ? 'how many stars,' : 'where you ate, how many stars,'} and what you’d order
      again or skip.
    </AppText>
  );
  const disclosure = (
    <AppText preset="caption" color="textSecondary" isCentered style={styles.prompt}>
      Your recording and your saved restaurant and dish names go to our AI service.
    </AppText>
  );

  // With large text, the waveform and the timer come before the longer texts, which then scroll.
  return (
    <ScreenLayout
      header={header}
      contentStyle={styles.content}
      footer={
        <>
          <RecordButton
            phase={phase}
            onRecord={() => void session.startRecording()}
            onStop={handleStop}
          />
          {!isLargeText && disclosure}
        </>
      }
    >
      <View style={styles.spacer} />
      <View style={styles.titles}>
        {restaurantName !== undefined && (
          <AppText preset="barTitle" color="textSecondary" isCentered numberOfLines={1}>
            {restaurantName}
          </AppText>
        )}
        <AppText role="heading" preset="pageTitle" isCentered>
          How was it?
        </AppText>
        {!isLargeText && prompt}
      </View>
      <View style={styles.spacer} />
      <LiveWaveform monitor={session.monitor} />
      <View style={styles.spacer} />
      <RecordingTimer monitor={session.monitor} wasStopEarly={wasStopEarly} />
      <View style={styles.spacer} />
      {isLargeText && (
        <View style={styles.titles}>
          {prompt}
          {disclosure}
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0 },
  spacer: { flexGrow: 1, minHeight: spacing.sm },
  titles: { gap: spacing.sm },
  prompt: { maxWidth: 320, alignSelf: 'center' },
});
