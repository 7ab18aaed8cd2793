import {
  createFaultMessageEndpoint,
  getFaultEndpoint,
  listFaultEventsEndpoint,
  MAX_FAULT_TEXT_LENGTH,
  type FaultEvent,
} from '@brf/contract/modules/faults';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery, useRecordQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Icon } from '../../ui/content/icon.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { ScreenLoader } from '../../ui/screens/scroll-screen.tsx';
import { ThreadScreen } from '../../ui/screens/thread-screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { FaultDetails } from './fault-details.tsx';

function TimelineEntry({ event }: { event: FaultEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const byline = joinDetails(
    event.authorName && translateName(t, event.authorName),
    formatDayAndTime(event.createdAt),
  );
  if (event.status === null) {
    return (
      <Card gap="xs">
        <Caption>{byline}</Caption>
        <Text selectable>{event.body}</Text>
      </Card>
    );
  }
  return (
    <Row gap="md" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
      <Icon icon={CircleDot} colour="primary" size={20} />
      <Column isFlexible>
        <Text variant="label">{t(getLabelKey(`faults.statusEvents.${event.status}`))}</Text>
        <Caption>{byline}</Caption>
      </Column>
    </Row>
  );
}

export function FaultScreen(): ReactNode {
  const { t } = useTranslation();
  const { faultId } = useRouteParams<'Fault'>();
  const faultQuery = useRecordQuery(getFaultEndpoint, { faultId }, faultId);
  const eventsQuery = usePagedQuery(listFaultEventsEndpoint, { faultId });
  const createMessage = useEndpointMutation(createFaultMessageEndpoint);
  const composer = {
    label: t('faults.writeMessage'),
    maxLength: MAX_FAULT_TEXT_LENGTH,
    onSend: (message: { id: string; body: string }) => createMessage({ faultId, ...message }),
  };
  return (
    <ScreenLoader query={faultQuery}>
      {(fault) => (
        <ThreadScreen
          key={faultId}
          query={eventsQuery}
          header={
            <>
              <FaultDetails fault={fault} />
              <Text variant="heading">{t('faults.timeline')}</Text>
            </>
          }
          renderItem={(event) => <TimelineEntry event={event} />}
          emptyMessage={t('faults.noEvents')}
          composer={fault.status === 'closed' ? undefined : composer}
        />
      )}
    </ScreenLoader>
  );
}
