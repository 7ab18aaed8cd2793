import {
  cancelGymSubscriptionEndpoint,
  getGymEndpoint,
  startGymSubscriptionEndpoint,
  type Gym,
} from '@brf/contract/modules/gym';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';

function getSubscriptionStatus(
  subscription: Gym['subscription'],
): 'offer' | 'active' | 'cancelled' {
  if (subscription === null) {
    return 'offer';
  }
  return subscription.validUntil === null ? 'active' : 'cancelled';
}

function SubscriptionButton({ priceOre, subscription }: Gym & { priceOre: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showSuccess } = useFeedback();
  const startSubscription = useEndpointMutation(startGymSubscriptionEndpoint);
  const cancelSubscription = useEndpointMutation(cancelGymSubscriptionEndpoint);

  async function joinGym(): Promise<void> {
    const isInvoiced = subscription === null && priceOre > 0;
    if (
      isInvoiced &&
      !(await confirmAction({
        title: t('gym.startQuestion', { price: formatAmount(priceOre) }),
        confirmLabel: t('gym.start'),
      }))
    ) {
      return;
    }
    await startSubscription({ priceOre });
    showSuccess(t('gym.started'));
    if (isInvoiced) {
      navigation.navigate('Payments');
    }
  }

  return getSubscriptionStatus(subscription) === 'active' ? (
    <ConfirmationButton
      variant="danger"
      label={t('gym.cancel')}
      question={t('gym.cancelQuestion')}
      message={t('gym.cancelHint')}
      onConfirm={() => cancelSubscription({})}
    />
  ) : (
    <Button
      label={t(subscription === null ? 'gym.start' : 'gym.resume')}
      onPress={joinGym}
      requiresConnection
    />
  );
}

function GymDetails({ priceOre, subscription }: Gym): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const canManage = useHasAccess('manage_finance');
  if (priceOre === null) {
    const action = { label: t('gym.setPrice'), onPress: () => navigation.navigate('GymPrice') };
    return (
      <EmptyState
        icon={Dumbbell}
        title={t('gym.notOpen')}
        message={t('gym.notOpenHint')}
        action={canManage ? action : undefined}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon={Dumbbell}
        title={t(`gym.${getSubscriptionStatus(subscription)}`)}
        message={t('gym.terms')}
      />
      <Card>
        <DetailRow isTotal label={t('gym.pricePerMonth')} value={formatAmount(priceOre)} />
        {subscription && (
          <DetailRow label={t('gym.memberSince')} value={formatDate(subscription.startedOn)} />
        )}
        {subscription?.validUntil ? (
          <DetailRow label={t('gym.validUntil')} value={formatDate(subscription.validUntil)} />
        ) : null}
      </Card>
    </>
  );
}

export function GymScreen(): ReactNode {
  const query = useEndpointQuery(getGymEndpoint, {});
  return (
    <QueryScreen
      query={query}
      renderFooter={({ priceOre, subscription }) =>
        priceOre !== null && <SubscriptionButton priceOre={priceOre} subscription={subscription} />
      }
    >
      {(gym) => <GymDetails {...gym} />}
    </QueryScreen>
  );
}
