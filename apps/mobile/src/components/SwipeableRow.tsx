import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

export interface SwipeAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface SwipeableRowProps {
  /** Each must also be reachable without swiping. */
  actions: readonly SwipeAction[];
  /** The row closes when this changes. A recycled list row passes its item's id. */
  resetKey?: string;
  /** Pressable content uses `isOpen` to ignore the touch that swipes or closes the row. */
  children: ReactNode | ((isOpen: boolean) => ReactNode);
}

/** The row that was opened last. It closes when another one opens. */
let lastOpenedRow: SwipeableMethods | null = null;

/** A row that reveals `actions` when it is swiped to the left. */
export function SwipeableRow({ actions, resetKey, children }: SwipeableRowProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const rowRef = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => {
    rowRef.current?.reset();
    setIsOpen(false);
  }, [resetKey]);

  function handleOpen() {
    if (lastOpenedRow !== rowRef.current) {
      lastOpenedRow?.close();
    }
    lastOpenedRow = rowRef.current;
    setIsOpen(true);
  }

  const renderActions = (_progress: unknown, _translation: unknown, row: SwipeableMethods) => (
    <View aria-hidden={!isOpen} style={styles.actions}>
      {actions.map(({ label, icon, isDestructive = false, onPress }) => {
        const color = isDestructive ? 'onDanger' : 'onPrimary';
        return (
          <Pressable
            key={label}
            role="button"
            // Gesture Handler's native button ignores `aria-label`.
            accessibilityLabel={label}
            disabled={!isOpen}
            tabIndex={isOpen ? 0 : -1}
            onPress={() => {
              row.close();
              onPress();
            }}
            style={[styles.action, isDestructive && styles.destructiveAction]}
          >
            <Icon name={icon} color={color} maxScale={1.3} />
            <AppText preset="tabLabel" color={color} isCentered>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.content}
    >
      {typeof children === 'function' ? children(isOpen) : children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.background },
  actions: { flexDirection: 'row' },
  action: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.primary,
  },
  destructiveAction: { backgroundColor: colors.danger },
}));
