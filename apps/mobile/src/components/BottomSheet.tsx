import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useInterruptionGuard } from './interruptionGuard';

export interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useInterruptionGuard();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { marginTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          entering={SlideInDown.duration(220)}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <View style={styles.header}>
            <AppText role="heading" preset="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    // Outlines the sheet in the dark scheme, where the scrim is as dark as the screen.
    boxShadow: `0 0 0 1px ${colors.sheetOutline}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
