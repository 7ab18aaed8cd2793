import {
  cancelRoundEndpoint,
  downloadRoundReportEndpoint,
  resendInspectorLinkEndpoint,
  setRoundFinishedEndpoint,
  type Round,
} from '@brf/contract/modules/inspections';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { useOpenFile } from '../../core/files/use-open-file.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ProgressBar } from '../../ui/feedback/progress-bar.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { RevisitCard } from './revisit-card.tsx';
import { useFormatPeriod } from './visit-parts.tsx';

function RoundMenu({ round }: { round: Round }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_facilities');
  const openReport = useOpenFile(downloadRoundReportEndpoint);
  const resendLink = useEndpointMutation(resendInspectorLinkEndpoint);
  const setFinished = useEndpointMutation(setRoundFinishedEndpoint);
  const cancelRound = useEndpointMutation(cancelRoundEndpoint);
  const { id: roundId, title, status } = round;
  const isOpen = status === 'open';
  const actions: (MenuAction | false)[] = [
    {
      icon: FileText,
      label: t('inspections.report'),
      onPress: () => openReport({ roundId }, `${title}.pdf`),
    },
    isOpen &&
      canManage && {
        icon: Pencil,
        label: t('common.edit'),
        onPress: () => navigation.navigate('EditRound', { roundId }),
      },
    isOpen &&
      round.inspectorEmail !== '' && {
        icon: Mail,
        label: t('inspections.resendLink'),
        onPress: () => resendLink({ roundId }),
      },
    status === 'finished' && {
      icon: RotateCcw,
      label: t('inspections.reopen'),
      onPress: () => setFinished({ roundId, isFinished: false }),
    },
    isOpen &&
      canManage && {
        icon: CalendarX,
        label: t('inspections.cancel'),
        confirmation: t('inspections.cancelQuestion'),
        onPress: () => cancelRound({ roundId }),
      },
  ];
  return <ActionMenu title={title} actions={actions.filter((action) => action !== false)} />;
}

function RoundProgress({ round, hasStarted }: { round: Round; hasStarted: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatPeriod = useFormatPeriod();
  const answered = t('inspections.answeredProgress', round);
  const label = hasStarted ? t('inspections.inspectedProgress', round) : answered;
  const count = hasStarted ? round.inspectedCount : round.answeredCount;
  return (
    <Card>
      <Row gap="sm">
        <Column isFlexible>
          <Caption>
            {joinDetails(
              round.isRevisit && t('inspections.revisit'),
              t(getLabelKey(`inspections.statuses.${round.status}`)),
            )}
          </Caption>
          <Text variant="heading">{round.title}</Text>
        </Column>
        <RoundMenu round={round} />
      </Row>
      <ProgressBar label={label} fraction={count / round.visitCount} />
      {hasStarted && (
        <Caption>
          {joinDetails(answered, t('inspections.remarkCount', { count: round.remarkCount }))}
        </Caption>
      )}
      {round.windows.map((window) => (
        <Caption key={window.entranceId}>
          {joinDetails(window.streetAddress, formatPeriod(window))}
        </Caption>
      ))}
    </Card>
  );
}

export function RoundOverview({ round }: { round: Round }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useFormatters().getToday();
  const canManage = useHasAccess('manage_facilities');
  const setFinished = useEndpointMutation(setRoundFinishedEndpoint);
  const { id: roundId, status, linkStatus, waitingLetterCount } = round;
  const missedWindow = round.windows.find(({ missedCount }) => missedCount > 0);
  const hasStarted = round.firstDate <= today;
  return (
    <>
      <RoundProgress round={round} hasStarted={hasStarted} />
      {status === 'open' && (
        <Notice
          icon={Mail}
          tone={linkStatus === 'none' || linkStatus === 'refused' ? 'warning' : 'neutral'}
          message={t(getLabelKey(`inspections.linkStatuses.${linkStatus}`), {
            email: round.inspectorEmail,
          })}
        />
      )}
      {canManage && waitingLetterCount > 0 && (
        <ListGroup>
          <ListRow
            icon={Printer}
            tone="warning"
            title={t('inspections.waitingLetters', { count: waitingLetterCount })}
            onPress={() => navigation.navigate('PrintQueue')}
          />
        </ListGroup>
      )}
      {canManage && missedWindow && <RevisitCard round={round} missedPeriod={missedWindow} />}
      {status === 'open' && round.lastDate <= today && (
        <ConfirmationButton
          variant="primary"
          label={t('inspections.finish')}
          question={t('inspections.finishQuestion')}
          message={t('inspections.finishHint')}
          onConfirm={() => setFinished({ roundId, isFinished: true })}
        />
      )}
    </>
  );
}
