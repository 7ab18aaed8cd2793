import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { TextButton, type LabelledAction } from '../buttons/text-button.tsx';
import { Icon, type IconSource } from '../content/icon.tsx';
import { Caption } from '../content/text.tsx';
import { Card, Row } from '../layout.tsx';
import { spacing, tones, useColours, type Tone } from '../theme.ts';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  action?: LabelledAction;
}

export function Notice({ message, tone = 'neutral', icon = Info, action }: NoticeProps): ReactNode {
  const colours = useColours();
  const { foreground, background } = tones[tone];
  return (
    <Card gap="xs" style={{ backgroundColor: colours[background], padding: spacing.md }}>
      <Row gap="md">
        <Icon icon={icon} colour={foreground} size={20} />
        <Caption colour={foreground}>{message}</Caption>
      </Row>
      {action && <TextButton {...action} />}
    </Card>
  );
}
