import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ComponentProps, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { ScrollEdgeDivider, ScrollEdgeProvider, useScrollEdgeProps } from './ScrollEdges';

interface ScreenLayoutProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Pass false when `children` is a `ScreenList`, which scrolls and pads itself. */
  isScrollable?: boolean;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
  contentStyle?: StyleProp<ViewStyle>;
}

function ScreenScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  return <KeyboardAwareScrollView {...props} {...useScrollEdgeProps()} />;
}

/** The frame of every screen. It handles the safe area, the keyboard and scrolling. */
export function ScreenLayout({
  children,
  header,
  footer,
  isScrollable = true,
  scrollRef,
  contentStyle,
}: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const hasFooter = Boolean(footer);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollEdgeProvider>
        {header}
        <ScrollEdgeDivider edge="top" />
        {isScrollable ? (
          <ScreenScrollView
            ref={scrollRef}
            bottomOffset={(hasFooter ? footerHeight : 0) + spacing.xl}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.xl + (hasFooter ? 0 : bottomInset) },
              contentStyle,
            ]}
          >
            {children}
          </ScreenScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {hasFooter && (
          <KeyboardStickyView
            offset={{ opened: tabBarHeight ?? bottomInset }}
            style={[styles.footerBackground, { paddingBottom: bottomInset }]}
          >
            <ScrollEdgeDivider edge="bottom" />
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={styles.footer}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </ScrollEdgeProvider>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  footerBackground: { backgroundColor: colors.background },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
