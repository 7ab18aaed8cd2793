import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Caption } from './text.tsx';

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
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
