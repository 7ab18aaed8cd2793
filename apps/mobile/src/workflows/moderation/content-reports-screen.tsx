import {
  listContentReportsEndpoint,
  resolveContentReportEndpoint,
  setPostingSuspendedEndpoint,
  type ContentReport,
} from '@brf/contract/workflows/moderation';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { useIsModuleEnabled } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

function AuthorRow({ report }: { report: ContentReport }): ReactNode {
  const { t } = useTranslation();
  const setSuspended = useEndpointMutation(setPostingSuspendedEndpoint);
  const { authorMembershipId: membershipId, authorName: name, isAuthorSuspended } = report;
  const suspendAction: MenuAction = {
    label: t('moderation.suspensions.suspend'),
    icon: MessageSquareOff,
    confirmation: t('moderation.suspensions.question', { name }),
    onPress: () => setSuspended({ membershipId, isSuspended: true }),
  };
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column isFlexible>
        <Text variant="label">{name}</Text>
        <Caption>
          {joinDetails(
            t(getLabelKey(`moderation.contentTypes.${report.contentType}`)),
            isAuthorSuspended && t('moderation.suspensions.suspended'),
          )}
        </Caption>
      </Column>
      {!isAuthorSuspended && (
        <ActionMenu title={t('moderation.queue.options', { name })} actions={[suspendAction]} />
      )}
    </Row>
  );
}

/** A report holds only text, so the admin opens a post or a listing to see its photos and its comments. */
function ContentLink({ report }: { report: ContentReport }): ReactNode {
  const { contentType, contentId } = report;
  const postId = contentType === 'post' ? contentId : report.postId;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isForumEnabled = useIsModuleEnabled('forum');
  const isMarketplaceEnabled = useIsModuleEnabled('marketplace');
  if (postId !== null && isForumEnabled) {
    return (
      <TextButton
        label={t('moderation.queue.openPost')}
        onPress={() => navigation.navigate('Post', { postId })}
      />
    );
  }
  if (contentType === 'listing' && isMarketplaceEnabled) {
    return (
      <TextButton
        label={t('moderation.queue.openListing')}
        onPress={() => navigation.navigate('Listing', { listingId: contentId })}
      />
    );
  }
  return null;
}

function ReportCard({ report }: { report: ContentReport }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const resolveReport = useEndpointMutation(resolveContentReportEndpoint);
  const summary = joinDetails(
    t(getLabelKey(`moderation.reasons.${report.reason}`)),
    t('moderation.queue.reporter', { name: translateName(t, report.reporterName) }),

    formatAge(report.createdAt),
  );

  return (
    <Card>
      <AuthorRow report={report} />
      <Text selectable>{report.contentText}</Text>
      <Notice tone="warning" icon={Flag} message={`${summary}\n${report.note}`.trim()} />
      <ContentLink report={report} />
      <ConfirmationButton
        variant="secondary"
        label={t('moderation.queue.dismiss')}
        question={t('moderation.queue.dismissQuestion')}
        onConfirm={() => resolveReport({ reportId: report.id, decision: 'dismiss' })}
      />
      <ConfirmationButton
        variant="danger"
        label={t('moderation.queue.remove')}
        question={t('moderation.queue.removeQuestion')}
        onConfirm={() => resolveReport({ reportId: report.id, decision: 'remove' })}
      />
    </Card>
  );
}

export function ContentReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listContentReportsEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="cards"
        renderItem={(report) => <ReportCard report={report} />}
        empty={{
          icon: Flag,
          title: t('moderation.queue.empty'),
          message: t('moderation.queue.emptyHint'),
        }}
      />
    </Screen>
  );
}
