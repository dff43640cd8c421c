import { useCallback, type ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ReviewValues } from '../../domain/validation';
import { createRequiredContext } from '../../services/createRequiredContext';

export type Anchors = Map<FieldPath<ReviewValues>, View>;

export const [FieldAnchorContext, useAnchors] =
  createRequiredContext<Anchors>('FieldAnchorContext');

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
