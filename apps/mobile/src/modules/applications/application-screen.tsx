import type { TimelineEntry } from '@brf/contract/core/timelines';
import {
  applicationStatusSchema,
  createApplicationEntryEndpoint,
  downloadApplicationFileEndpoint,
  getApplicationEndpoint,
  listApplicationEntriesEndpoint,
  removeApplicationEntryEndpoint,
  type Application,
  type ApplicationEventType,
} from '@brf/contract/modules/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery, useRecordQuery } from '../../api/queries.ts';
import { listWritableKinds } from '../../core/timelines/list-writable-kinds.ts';
import type { TimelineSource } from '../../core/timelines/timeline-entry.tsx';
import { TimelineScreen } from '../../core/timelines/timeline-screen.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { TextSection } from '../../ui/content/text-section.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ScreenLoader } from '../../ui/screens/scroll-screen.tsx';
import { ApplicationActions } from './application-actions.tsx';
import { ApplicationBadge } from './application-row.tsx';

function useEventDescriber(): (entry: TimelineEntry) => string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return ({ eventType, eventValue }) => {
    switch (eventType ?? '') {
      case 'status' satisfies ApplicationEventType: {
        const status = applicationStatusSchema.safeParse(eventValue).data;
        return status && t(`applications.statusEvents.${status}`);
      }
      case 'certificate' satisfies ApplicationEventType:
        return t('applications.certificateFiled', { name: eventValue });
      case 'sublet_end' satisfies ApplicationEventType:
        return t('applications.subletEnds', { date: formatDate(eventValue ?? '') });
      default:
        return undefined;
    }
  };
}

function ApplicationSummary({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { kind, status, firstDay, lastDay, apartmentNumber, workTypes, decisionText } = application;
  const scope =
    kind === 'sublet'
      ? t(application.isWholeApartment ? 'sublets.wholeApartment' : 'sublets.partOfApartment')
      : workTypes.map((type) => t(getLabelKey(`applications.workTypes.${type}`))).join('\n');
  return (
    <>
      <Card>
        <Text variant="heading">{t(getLabelKey(`applications.kinds.${kind}`))}</Text>
        <Row gap="sm" canWrap>
          <ApplicationBadge status={status} />
          <Caption>
            {joinDetails(
              t('common.apartment', { apartmentNumber }),
              application.isPaper && t('applications.onPaper'),
            )}
          </Caption>
        </Row>
        <DetailRow
          label={t(getLabelKey(`applications.parties.${kind}`))}
          value={application.partyName}
        />
        <DetailRow label={t('applications.period')} value={formatDateRange(firstDay, lastDay)} />
        <Caption>{scope}</Caption>
        <Text selectable>{application.description}</Text>
      </Card>
      {decisionText !== '' && (
        <TextSection
          title={t(status === 'approved' ? 'applications.conditions' : 'applications.reason')}
          text={decisionText}
        />
      )}
      {status === 'needs_information' && !application.isBoardView && (
        <Notice tone="warning" message={t('applications.answerBelow')} />
      )}
    </>
  );
}

export function ApplicationScreen(): ReactNode {
  const { applicationId } = useRouteParams<'Application'>();
  const applicationQuery = useRecordQuery(getApplicationEndpoint, { applicationId }, applicationId);
  const entriesQuery = usePagedQuery(listApplicationEntriesEndpoint, { applicationId });
  const source: TimelineSource = {
    recordInput: { applicationId },
    createEntryEndpoint: createApplicationEntryEndpoint,
    removeEntryEndpoint: removeApplicationEntryEndpoint,
    downloadFileEndpoint: downloadApplicationFileEndpoint,
  };
  const describeEvent = useEventDescriber();

  return (
    <ScreenLoader query={applicationQuery}>
      {(application) => (
        <TimelineScreen
          query={entriesQuery}
          header={
            <>
              <ApplicationSummary application={application} />
              <ApplicationActions application={application} />
            </>
          }
          kinds={listWritableKinds(application)}
          describeEvent={describeEvent}
          source={source}
        />
      )}
    </ScreenLoader>
  );
}
