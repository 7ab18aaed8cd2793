import { spaceTypeSchema, type SpaceType } from '@brf/contract/core/space-types';
import type { Space } from '@brf/contract/modules/spaces';
import { addDays } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import type { TFunction } from 'i18next';
import Package from 'lucide-react-native/icons/package';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import type { IconSource } from '../../ui/content/icon.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import type { Option } from '../../ui/inputs/chips.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

export const spaceIcons: Record<Space['type'], IconSource> = {
  garage: Warehouse,
  outdoor: SquareParking,
  charging: PlugZap,
  storage: Package,
  unknown: SquareParking,
};

export function formatSpaceName(
  t: TFunction,
  { type, spaceNumber }: Pick<Space, 'type' | 'spaceNumber'>,
): string {
  return `${t(getLabelKey(`spaces.types.${type}`))} ${spaceNumber}`;
}

export function listTypeOptions(t: TFunction): Option<SpaceType>[] {
  return spaceTypeSchema.options.map((value) => ({ value, label: t(`spaces.types.${value}`) }));
}

export function ContractPeriod({
  startsOn,
  endsOn,
}: {
  startsOn: string;
  endsOn: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <DetailRow label={t('spaces.firstDay')} value={formatDate(startsOn)} />
      <DetailRow
        label={t('spaces.lastDay')}
        value={endsOn === null ? t('spaces.untilFurtherNotice') : formatDate(addDays(endsOn, -1))}
      />
    </>
  );
}

interface OfferCardProps {
  title: string;
  offer: { startsOn: string; expiresOn: string | null; monthlyPriceOre: number };
  onAnswer: (isAccepted: boolean) => Promise<unknown>;
}

export function OfferCard({ title, offer, onAnswer }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const amount = formatAmount(offer.monthlyPriceOre);
  const date = formatDate(offer.startsOn);
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      <DetailRow label={t('spaces.monthlyPrice')} value={amount} />
      <DetailRow label={t('spaces.firstDay')} value={date} />
      {offer.expiresOn === null ? (
        <Caption>{t('spaces.notDelivered')}</Caption>
      ) : (
        <DetailRow label={t('spaces.answerBy')} value={formatDate(offer.expiresOn)} />
      )}
      <ConfirmationButton
        variant="primary"
        label={t('spaces.accept')}
        question={t('spaces.acceptQuestion', { amount, date })}
        onConfirm={() => onAnswer(true)}
      />
      <ConfirmationButton
        variant="secondary"
        label={t('spaces.decline')}
        question={t('spaces.declineQuestion')}
        message={t('spaces.declineHint')}
        onConfirm={() => onAnswer(false)}
      />
    </Card>
  );
}
