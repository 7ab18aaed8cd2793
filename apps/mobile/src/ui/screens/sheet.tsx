import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../buttons/icon-button.tsx';
import { Text } from '../content/text.tsx';
import { Row } from '../layout.tsx';
import { spacing, useColours } from '../theme.ts';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Set while a system share sheet is open. Hiding the modal on iOS would then dismiss only the share sheet. */
  isSharing?: boolean;
  children: ReactNode;
}

/** Like `useIsFocused`, but also works outside a navigator. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const [isFocused, setIsFocused] = useState(() => navigation?.isFocused() ?? true);
  useEffect(() => navigation?.addListener('focus', () => setIsFocused(true)), [navigation]);
  useEffect(() => navigation?.addListener('blur', () => setIsFocused(false)), [navigation]);
  return isFocused;
}

/** A modal bottom sheet. It is open while it is rendered, except while a push or a link covers its screen. */
export function Sheet({ title, onClose, isSharing = false, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsScreenFocused();
  return (
    <Modal
      aria-label={title}
      visible={isScreenFocused || isSharing}
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS cannot present a sheet, a picker or a share sheet during a modal's closing animation.
      animationType="none"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colours.scrim }}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + spacing.xl }}
        />
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: colours.surface,
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="heading">{title}</Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: spacing.xl, borderTopRightRadius: spacing.xl },
  header: { justifyContent: 'space-between', padding: spacing.sm, paddingLeft: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
