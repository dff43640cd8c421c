import { useCallback, useRef, useState, type ReactNode } from 'react';
import { get, type FieldErrors, type FieldPath } from 'react-hook-form';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { ReviewValues } from '../../domain/validation';
import { createRequiredContext } from '../../services/createRequiredContext';

type Anchors = Map<FieldPath<ReviewValues>, View>;

const [FieldAnchorContext, useAnchors] = createRequiredContext<Anchors>('FieldAnchorContext');
export { FieldAnchorContext };

interface FieldAnchorProps {
  name: FieldPath<ReviewValues>;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Marks the position to which the form scrolls when the field `name` has an error. */
export function FieldAnchor({ name, children, style }: FieldAnchorProps) {
  const anchors = useAnchors();
  const registerAnchor = useCallback(
    (view: View) => {
      anchors.set(name, view);
      return () => void anchors.delete(name);
    },
    [anchors, name],
  );
  return (
    <View ref={registerAnchor} collapsable={false} style={style}>
      {children}
    </View>
  );
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** `contentRef` goes on the view at the top of the scrolled content that holds every anchor. */
export function useErrorScrolling() {
  const [anchors] = useState<Anchors>(() => new Map());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  async function scrollToFirstError(errors: FieldErrors<ReviewValues>) {
    const content = contentRef.current;
    const invalidViews = [...anchors].filter(([name]) => get(errors, name) !== undefined);
    if (content !== null && invalidViews.length > 0) {
      const tops = await Promise.all(invalidViews.map(([, view]) => measureTop(view, content)));
      scrollRef.current?.scrollTo({ y: Math.min(...tops), animated: !isMotionReduced });
    }
  }

  return { anchors, scrollRef, contentRef, scrollToFirstError };
}
