import {
  answerOwnOfferEndpoint,
  getOwnSpacesEndpoint,
  setOwnNoticeEndpoint,
  setOwnQueueEntryEndpoint,
  type OwnSpaces,
} from '@brf/contract/modules/spaces';
import { addDays } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { ContractPeriod, formatSpaceName, OfferCard, spaceIcons } from './space-parts.tsx';

function ContractCard({
  contract,
  noticeEndsOn,
}: {
  contract: OwnSpaces['contracts'][number];
  noticeEndsOn: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const setNotice = useEndpointMutation(setOwnNoticeEndpoint);
  const contractId = contract.id;
  return (
    <Card>
      <Text variant="heading">{formatSpaceName(t, contract)}</Text>
      <DetailRow label={t('spaces.monthlyPrice')} value={formatAmount(contract.monthlyPriceOre)} />
      <ContractPeriod {...contract} />
      {contract.endsOn === null && (
        <ConfirmationButton
          variant="secondary"
          label={t('spaces.giveNotice')}
          question={t('spaces.noticeQuestion')}
          message={t('spaces.noticeHint', { date: formatDate(addDays(noticeEndsOn, -1)) })}
          onConfirm={() => setNotice({ contractId, hasGivenNotice: true })}
        />
      )}
      {contract.hasGivenNotice && (
        <Button
          variant="secondary"
          label={t('spaces.withdrawNotice')}
          onPress={() => setNotice({ contractId, hasGivenNotice: false })}
          requiresConnection
        />
      )}
    </Card>
  );
}

function QueueRow({
  queue: { type, position, waitingCount, minPriceOre },
}: {
  queue: OwnSpaces['queues'][number];
}): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const setEntry = useEndpointMutation(setOwnQueueEntryEndpoint);
  if (type === 'unknown') {
    return null;
  }
  const confirmLeaving = (): Promise<boolean> =>
    confirmAction({
      title: t('spaces.leaveQuestion'),
      message: t('spaces.leaveHint'),
      confirmLabel: t('spaces.leave'),
    });
  return (
    <SwitchRow
      icon={spaceIcons[type]}
      title={t(`spaces.types.${type}`)}
      subtitle={joinDetails(
        position === null
          ? t('spaces.waitingCount', { count: waitingCount })
          : t('spaces.position', { position, count: waitingCount }),
        t('spaces.fromPrice', { amount: formatAmount(minPriceOre) }),
      )}
      value={position !== null}
      onChange={async (isQueued) => {
        if (isQueued || (await confirmLeaving())) {
          await setEntry({ type, isQueued });
        }
      }}
    />
  );
}

export function OwnSpacesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useEndpointQuery(getOwnSpacesEndpoint, {});
  const answerOffer = useEndpointMutation(answerOwnOfferEndpoint);
  return (
    <QueryScreen query={query}>
      {({ offers, contracts, queues, noticeEndsOn }) => (
        <>
          {offers.map((offer) => (
            <OfferCard
              key={offer.id}
              title={t('spaces.offer', { name: formatSpaceName(t, offer) })}
              offer={offer}
              onAnswer={(isAccepted) => answerOffer({ offerId: offer.id, isAccepted })}
            />
          ))}
          {contracts.map((contract) => (
            <ContractCard key={contract.id} contract={contract} noticeEndsOn={noticeEndsOn} />
          ))}
          {queues.length === 0 ? (
            <EmptyState
              icon={SquareParking}
              title={t('spaces.empty')}
              message={t('spaces.emptyOwnHint')}
            />
          ) : (
            <Section title={t('spaces.joinQueue')}>
              <ListGroup>
                {queues.map((queue) => (
                  <QueueRow key={queue.type} queue={queue} />
                ))}
              </ListGroup>
              <Caption>{t('spaces.queueHint')}</Caption>
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
