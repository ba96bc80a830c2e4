import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { SPACING, useColors } from './theme';

/** Room under a focused field for its message. */
const FIELD_MESSAGE_HEIGHT = 64;

type ScreenProps = Omit<ScreenHeaderProps, 'variant'> & {
  /** `bare` has no header, and works outside the navigator. */
  variant?: ScreenHeaderProps['variant'] | 'bare';
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** The frame of every screen: safe areas, header, gutter, scrolling and keyboard avoidance. */
export function Screen({
  variant = 'stack',
  title,
  actions,
  isScrollable = true,
  footer,
  children,
}: ScreenProps): ReactNode {
  const { background: backgroundColor } = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar covers the bottom inset.
  const bottomInset = variant === 'tab' ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor, paddingTop: insets.top, paddingBottom: bottomInset },
      ]}
    >
      {variant !== 'bare' && <ScreenHeader variant={variant} title={title} actions={actions} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.scrollContent]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.screen, styles.content]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { backgroundColor }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.xl },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
