import type { DeliveryReport } from '@brf/contract/core/delivery';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Printer from 'lucide-react-native/icons/printer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../i18n/join-details.ts';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { ListGroup, ListRow, type ListRowProps } from '../../ui/lists/list-row.tsx';
import { radii, spacing, useColours } from '../../ui/theme.ts';

interface DeliveryChannelsProps {
  report: DeliveryReport;
  /** Nothing has been sent yet. */
  isPreview?: boolean;
}

/** The number of households per channel. */
export function DeliveryChannels({ report, isPreview = false }: DeliveryChannelsProps): ReactNode {
  const { t } = useTranslation();
  const { mailRefusedCount } = report;
  const rows: (ListRowProps & { count: number })[] = [
    {
      icon: Smartphone,
      title: t('delivery.inApp'),
      subtitle: isPreview ? undefined : t('delivery.opened', { count: report.openedCount }),
      count: report.appCount,
    },
    {
      icon: Mail,
      title: t('delivery.byMail'),
      count: isPreview ? report.mailPendingCount : report.mailSentCount,
    },
    {
      icon: Printer,
      tone: 'warning',
      title: t('delivery.letterWaiting'),
      subtitle:
        mailRefusedCount > 0 ? t('delivery.mailRefused', { count: mailRefusedCount }) : undefined,
      count: report.letterWaitingCount,
    },
  ];
  const progressRows: typeof rows = [
    {
      icon: Clock,
      tone: 'neutral',
      title: t('delivery.mailPending'),
      count: report.mailPendingCount,
    },
    { icon: MailCheck, title: t('delivery.letterDelivered'), count: report.letterDeliveredCount },
    { icon: DoorOpen, tone: 'neutral', title: t('delivery.movedOut'), count: report.movedOutCount },
  ];
  const visibleRows = isPreview
    ? rows
    : [...rows, ...progressRows.filter(({ count }) => count > 0)];

  return (
    <ListGroup>
      {visibleRows.map(({ count, ...row }) => (
        <ListRow key={row.title} {...row} trailing={<Text variant="label">{count}</Text>} />
      ))}
    </ListGroup>
  );
}

function ChannelBar({ report }: { report: DeliveryReport }): ReactNode {
  const colours = useColours();
  const segments = [
    { colour: colours.primary, count: report.appCount },
    {
      colour: colours.primary,
      opacity: 0.5,
      count: report.mailSentCount + report.letterDeliveredCount,
    },
    { colour: colours.sun, count: report.letterWaitingCount },
    { colour: colours.border, count: report.mailPendingCount + report.movedOutCount },
  ];
  return (
    <Row aria-hidden style={{ gap: 2, borderRadius: radii.pill, overflow: 'hidden' }}>
      {segments
        .filter(({ count }) => count > 0)
        .map(({ colour, opacity, count }, index) => (
          <View
            key={index}
            style={{ flex: count, height: spacing.md, backgroundColor: colour, opacity }}
          />
        ))}
    </Row>
  );
}

interface DeliveryReportViewProps {
  report: DeliveryReport;
  audienceLabel: string;
  /** The notice's heading. */
  title: string;
}

export function DeliveryReportView({
  report,
  audienceLabel,
  title,
}: DeliveryReportViewProps): ReactNode {
  const { t } = useTranslation();
  const { householdCount } = report;
  const reachedCount = report.appCount + report.mailSentCount + report.letterDeliveredCount;
  return (
    <>
      <Card gap="sm">
        <Caption>
          {joinDetails(audienceLabel, t('delivery.householdCount', { count: householdCount }))}
        </Caption>
        <Text variant="heading">{t('delivery.reached', { reachedCount, householdCount })}</Text>
        <ChannelBar report={report} />
        <Text>{title}</Text>
      </Card>
      <DeliveryChannels report={report} />
    </>
  );
}
