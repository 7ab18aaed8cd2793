import {
  endGymSubscriptionEndpoint,
  getGymEndpoint,
  listGymSubscribersEndpoint,
  setGymPriceEndpoint,
} from '@brf/contract/modules/gym';
import { formatAmount, priceOreSchema } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionMenu } from '../../ui/buttons/action-menu.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Section } from '../../ui/content/section.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  AmountField,
  createAmountFieldSchema,
  formatAmountInput,
} from '../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

const priceFormSchema = z.object({ priceOre: createAmountFieldSchema(priceOreSchema) });

export function GymAdminScreen(): ReactNode {
  const { t } = useTranslation();
  const canManage = useHasAccess('manage_finance');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { data: gym } = useEndpointQuery(getGymEndpoint, {});
  const query = usePagedQuery(listGymSubscribersEndpoint, {});

  const endSubscription = useEndpointMutation(endGymSubscriptionEndpoint);
  const header = (
    <>
      <ListGroup>
        <ListRow
          icon={Tag}
          title={t('gym.pricePerMonth')}
          subtitle={gym && (gym.priceOre === null ? t('gym.noPrice') : formatAmount(gym.priceOre))}
          onPress={canManage ? () => navigation.navigate('GymPrice') : undefined}
        />
      </ListGroup>
      <Section title={t('gym.members')} />
    </>
  );

  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={header}
        renderItem={({ id: membershipId, name, apartmentNumber, validUntil }) => (
          <ListRow
            trailing={
              canManage &&
              validUntil === null && (
                <ActionMenu
                  title={t('common.optionsFor', { name })}
                  actions={[
                    {
                      icon: CircleMinus,
                      label: t('gym.cancel'),
                      confirmation: t('gym.cancelQuestion'),
                      onPress: () => endSubscription({ membershipId }),
                    },
                  ]}
                />
              )
            }
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(
              t('common.apartment', { apartmentNumber }),
              validUntil && `${t('gym.validUntil')} ${formatDate(validUntil)}`,
            )}
          />
        )}
        empty={{ icon: Dumbbell, title: t('gym.noMembers'), message: t('gym.noMembersHint') }}
      />
    </Screen>
  );
}

function GymPriceForm({ priceOre }: { priceOre: number | null }): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const setPrice = useEndpointMutation(setGymPriceEndpoint);
  const form = useZodForm(priceFormSchema, {
    priceOre: formatAmountInput(priceOre),
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(setPrice(values))}
    >
      <AmountField
        control={form.control}
        name="priceOre"
        label={t('gym.pricePerMonth')}
        hint={t('gym.priceHint')}
      />
    </FormScreen>
  );
}

export function GymPriceScreen(): ReactNode {
  const query = useEndpointQuery(getGymEndpoint, {});
  return (
    <FormLoader query={query}>{({ priceOre }) => <GymPriceForm priceOre={priceOre} />}</FormLoader>
  );
}
