import { getDoorEndpoint, type Lock } from '@brf/contract/modules/locks';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useIsOffline } from '../../api/api-context.tsx';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/content/icon.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { useLockCommand } from './use-lock-command.ts';

const POLL_INTERVAL_MS = 2000;
const LOW_BATTERY_PERCENT = 20;
const MIN_BUTTON_WIDTH = 120;

const appearances = {
  locked: { icon: LockKeyhole, tone: 'primary' },
  unlocked: { icon: LockKeyholeOpen, tone: 'warning' },
  unknown: { icon: ShieldQuestionMark, tone: 'neutral' },
  pending: { icon: Hourglass, tone: 'neutral' },
} as const;

function LockStatus({ lock }: { lock: Lock }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const status = lock.latestResult === 'pending' ? 'pending' : lock.state;
  const confirmation =
    lock.confirmedAt === null
      ? t('locks.notConfirmed')
      : t('locks.lastConfirmed', { time: formatDayAndTime(lock.confirmedAt) });
  return (
    <Column gap="xs" aria-live="polite" style={{ alignItems: 'center' }}>
      <IconTile {...appearances[status]} isLarge />
      <Text variant="title" align="center">
        {t(`locks.states.${status}`)}
      </Text>
      <Text align="center">{lock.name}</Text>
      <Caption align="center">{confirmation}</Caption>
    </Column>
  );
}

function BatteryStatus({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation();
  return percent <= LOW_BATTERY_PERCENT ? (
    <Notice tone="warning" icon={BatteryLow} message={t('locks.lowBattery', { percent })} />
  ) : (
    <Caption align="center">{t('locks.battery', { percent })}</Caption>
  );
}

function FailureNotice({ result }: { result: Lock['latestResult'] }): ReactNode {
  const { t } = useTranslation();
  if (result === null || result === 'ok' || result === 'pending') {
    return null;
  }
  return (
    <Column gap="sm">
      <Text role="alert" aria-live="assertive" variant="label" colour="warning" align="center">
        {t(result === 'unknown' ? 'locks.states.unknown' : `locks.failures.${result}`)}
      </Text>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        message={t(`locks.failureHints.${result === 'unknown' ? 'no_response' : result}`)}
      />
    </Column>
  );
}

export function LockCard({ lock }: { lock: Lock }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isOffline = useIsOffline();
  const sendCommand = useLockCommand(lock);
  const isPending = lock.latestResult === 'pending';
  // No live update ends a command whose server process has crashed.
  useEndpointQuery(getDoorEndpoint, {}, { enabled: isPending, refetchInterval: POLL_INTERVAL_MS });

  const isDisabled = isOffline || isPending;
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <Card gap="lg">
      <LockStatus lock={lock} />
      <FailureNotice result={lock.latestResult} />
      <Row gap="sm" canWrap style={{ alignItems: 'flex-end' }}>
        <Column style={buttonStyle}>
          <Button
            variant="secondary"
            label={t('locks.actions.lock')}
            isDisabled={isDisabled}
            onPress={() => sendCommand('lock')}
          />
        </Column>
        <Column style={buttonStyle}>
          <Button
            icon={ScanFace}
            label={t('locks.actions.unlock')}
            isDisabled={isDisabled}
            onPress={() => sendCommand('unlock')}
          />
        </Column>
      </Row>
      {lock.batteryPercent !== null && <BatteryStatus percent={lock.batteryPercent} />}
      {isOffline && <Caption align="center">{t('common.requiresConnection')}</Caption>}
    </Card>
  );
}
