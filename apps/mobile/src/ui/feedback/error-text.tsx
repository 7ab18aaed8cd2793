import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Icon } from '../content/icon.tsx';
import { Caption } from '../content/text.tsx';
import { Row } from '../layout.tsx';

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (message !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === undefined) {
    return null;
  }
  return (
    <Row gap="sm">
      <Icon icon={CircleAlert} colour="danger" size={16} />
      <Caption role="alert" aria-live="polite" colour="danger">
        {message}
      </Caption>
    </Row>
  );
}
