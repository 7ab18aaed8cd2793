import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../api/api-context.tsx';
import { Icon } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { Column, Row } from '../layout.tsx';
import { spacing, useColours } from '../theme.ts';

function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <Row
      gap="sm"
      style={{
        justifyContent: 'center',
        padding: spacing.sm,
        backgroundColor: colours.warningMuted,
      }}
    >
      <Icon icon={WifiOff} colour="warning" size={16} />
      <Text role="alert" variant="captionLabel" colour="warning">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

interface ScreenProps {
  children: ReactNode;
  /** Shrinks the content to the space above the keyboard. */
  avoidsKeyboard?: boolean;
}

/** The frame of every screen: background, safe areas and the offline banner. It does not scroll. */
export function Screen({ children, avoidsKeyboard = true }: ScreenProps): ReactNode {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const hasHeader = use(HeaderShownContext);
  const headerHeight = use(HeaderHeightContext);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Column
      isFlexible
      style={{
        backgroundColor: colours.background,
        paddingTop: hasHeader ? 0 : insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {isOffline && <OfflineBanner />}
      <KeyboardAvoidingView
        enabled={avoidsKeyboard}
        behavior="padding"
        keyboardVerticalOffset={hasHeader ? headerHeight : 0}
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAvoidingView>
    </Column>
  );
}
