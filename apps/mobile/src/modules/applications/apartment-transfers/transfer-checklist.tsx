import {
  downloadMembershipDecisionEndpoint,
  downloadTransferAgreementEndpoint,
  type ApartmentTransfer,
} from '@brf/contract/modules/applications/apartment-transfers';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenAttachment, useOpenFile } from '../../../core/files/use-open-file.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import type { IconSource } from '../../../ui/content/icon.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import type { Tone } from '../../../ui/theme.ts';

type StepState = 'done' | 'next' | 'later' | 'refused';

const stepStyles: Record<StepState, { icon: IconSource; tone: Tone }> = {
  done: { icon: Check, tone: 'primary' },
  next: { icon: ArrowRight, tone: 'warning' },
  later: { icon: Clock, tone: 'neutral' },
  refused: { icon: X, tone: 'danger' },
};

interface Step {
  state: StepState;
  title: string;
  subtitle: string;
  onPress?: () => unknown;
}

function useDecisionSteps(transfer: ApartmentTransfer): Step[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openAgreement = useOpenAttachment(downloadTransferAgreementEndpoint);
  const openDecision = useOpenFile(downloadMembershipDecisionEndpoint);
  const { id: transferId, status, agreement, decidedOn } = transfer;
  const steps: Step[] = [
    {
      state: 'done',
      title: t('apartmentTransfers.steps.agreement'),
      subtitle: joinDetails(formatDate(transfer.recordedOn), agreement?.name),
      onPress: agreement === null ? undefined : () => openAgreement({ transferId }, agreement),
    },
  ];
  if (status === 'pending') {
    steps.push({
      state: 'next',
      title: t('apartmentTransfers.steps.decide'),
      subtitle: t('apartmentTransfers.steps.decideBy', {
        date: formatDate(transfer.decisionDueOn),
      }),
    });
  } else if (decidedOn !== null && (status === 'approved' || status === 'refused')) {
    steps.push({
      state: status === 'approved' ? 'done' : 'refused',
      title: t(`apartmentTransfers.steps.${status}`),
      subtitle: joinDetails(formatDate(decidedOn), 'PDF'),
      onPress: () => openDecision({ transferId }, `${t('applications.decision')}.pdf`),
    });
  }
  return steps;
}

function useFollowingSteps(transfer: ApartmentTransfer): Step[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, getToday } = useFormatters();
  const { status, fee, buyers, takeoverDate } = transfer;
  const isApproved = status === 'approved';
  const openState = isApproved ? 'next' : 'later';
  const takeoverState = isApproved && takeoverDate <= getToday() ? 'done' : 'later';
  const isWelcomed =
    isApproved && buyers.every(({ isInvited, hasAccount }) => isInvited || hasAccount);
  const feeHintKey = fee.isOnSeller ? 'feeOnSeller' : 'feeOnBuyer';
  const feeStep: Step = {
    state: fee.isBilled ? 'done' : 'later',
    title: t('apartmentTransfers.steps.fee', { amount: formatAmount(fee.amountOre) }),
    subtitle: t(`apartmentTransfers.steps.${fee.isBilled ? 'feeBilled' : feeHintKey}`),
  };
  return [
    ...(fee.amountOre > 0 ? [feeStep] : []),
    ...transfer.sellerPledges.map(({ id, lender, reference }): Step => ({
      state: openState,
      title: t('apartmentTransfers.steps.pledge', { lender }),
      subtitle: joinDetails(reference, t('apartmentTransfers.steps.pledgeHint')),
      onPress: () => navigation.navigate('EditPledge', { pledgeId: id }),
    })),
    {
      state: isWelcomed ? 'done' : openState,
      title: t('apartmentTransfers.steps.welcome'),
      subtitle: t(`apartmentTransfers.steps.${isWelcomed ? 'welcomed' : 'welcomeHint'}`),
    },
    ...transfer.spaces.map(({ type, spaceNumber, waitingCount }): Step => ({
      state: takeoverState,
      title: t('apartmentTransfers.steps.space', {
        name: `${t(getLabelKey(`spaces.types.${type}`))} ${spaceNumber}`,
      }),
      subtitle: t('spaces.waitingCount', { count: waitingCount }),
    })),
    {
      state: takeoverState,
      title: t(
        transfer.kind === 'sale'
          ? 'apartmentTransfers.steps.takeover'
          : 'apartmentTransfers.steps.register',
      ),
      subtitle: t('apartmentTransfers.steps.automatic', { date: formatDate(takeoverDate) }),
    },
  ];
}

export function TransferChecklist({ transfer }: { transfer: ApartmentTransfer }): ReactNode {
  const decisionSteps = useDecisionSteps(transfer);
  const followingSteps = useFollowingSteps(transfer);
  const isActive = transfer.status === 'pending' || transfer.status === 'approved';
  return (
    <ListGroup>
      {[...decisionSteps, ...(isActive ? followingSteps : [])].map(({ state, ...step }) => (
        <ListRow key={step.title + step.subtitle} {...stepStyles[state]} {...step} />
      ))}
    </ListGroup>
  );
}
