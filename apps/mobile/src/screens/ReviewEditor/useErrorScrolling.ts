import { useRef, useState } from 'react';
import { get, type FieldErrors } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { ReviewValues } from '../../domain/validation';
import type { Anchors } from './FieldAnchor';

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
