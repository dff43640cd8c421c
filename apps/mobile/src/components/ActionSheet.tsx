import { useEffect, useState } from 'react';

import { BottomSheet } from './BottomSheet';
import { MenuRow, type MenuRowContentProps } from './MenuRow';

export interface SheetAction extends MenuRowContentProps {
  onPress: () => void;
  isSelected?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu that is open while it is mounted. Choosing an action runs it and calls `onClose`. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  const [chosenAction, setChosenAction] = useState<SheetAction | null>(null);

  // The action runs after the modal has unmounted, because iOS dismisses a dialog or screen
  // together with the modal that presented it.
  useEffect(() => {
    if (chosenAction === null) {
      return;
    }
    const frameId = requestAnimationFrame(() => {
      onClose();
      chosenAction.onPress();
    });
    return () => cancelAnimationFrame(frameId);
  }, [chosenAction, onClose]);

  if (chosenAction !== null) {
    return null;
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      {actions.map((action) => (
        <MenuRow key={action.title} {...action} onPress={() => setChosenAction(action)} />
      ))}
    </BottomSheet>
  );
}
