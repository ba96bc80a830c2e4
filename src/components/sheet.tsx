import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { SurfaceContext } from './surface-context';
import { Text } from './text';
import { SPACING, useColors } from './theme';

type SheetProps = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called when the closing animation ends. Android never calls it. */
  onDismiss?: () => void;
  /** For content that scrolls by itself, such as a searchable list. */
  isFullHeight?: boolean;
  children: ReactNode;
};

export function Sheet({
  title,
  isOpen,
  onClose,
  onDismiss,
  isFullHeight,
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[{ minHeight: insets.top + SPACING.xl }, !isFullHeight && styles.fill]}
        />
        <View
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <SurfaceContext value>
            <Row>
              <Text role="heading" variant="heading" numberOfLines={3} isFlexible>
                {title}
              </Text>
              <IconButton icon={X} label="Dismiss" onPress={onClose} />
            </Row>
            {isFullHeight ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </SurfaceContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: '#00000099' },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
  },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
