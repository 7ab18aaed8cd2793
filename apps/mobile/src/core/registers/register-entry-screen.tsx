import {
  createPersonalInviteEndpoint,
  deleteRegisterEntryEndpoint,
  getRegisterEntryEndpoint,
  linkAccountEndpoint,
} from '@brf/contract/core/registers';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { formatPhone } from '@brf/contract/values/phone';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { DeleteButton } from '../../ui/form/delete-button.tsx';
import { Chips } from '../../ui/inputs/chips.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { InviteButton } from '../households/invite-button.tsx';
import { EntryNoticeConsent } from './notice-consent.tsx';

type EntryDetails = EndpointOutput<typeof getRegisterEntryEndpoint>;

function AccountSection({ id: entryId, members, membershipId }: EntryDetails): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const linkAccount = useEndpointMutation(linkAccountEndpoint);
  const createInvite = useEndpointMutation(createPersonalInviteEndpoint);
  const options = [
    ...members.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('registers.noneOfThem') },
  ];
  return (
    <Section title={t('registers.account')}>
      {members.length > 0 && (
        <>
          <Caption>{t('registers.accountHint')}</Caption>
          <Chips
            options={options}
            value={membershipId}
            onChange={(value) =>
              void linkAccount({ entryId, membershipId: value }).catch(showError)
            }
          />
        </>
      )}
      {membershipId === null && (
        <>
          <InviteButton
            label={t('registers.invite')}
            createInvite={(id) => createInvite({ id, entryId })}
          />
          {members.length > 0 && <Caption>{t('registers.inviteHint')}</Caption>}
        </>
      )}
    </Section>
  );
}

export function RegisterEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useFormatters().getToday();
  const { entryId } = useRouteParams<'RegisterEntry'>();
  const query = useEndpointQuery(getRegisterEntryEndpoint, { entryId });
  const deleteEntry = useEndpointMutation(deleteRegisterEntryEndpoint);
  return (
    <QueryScreen query={query}>
      {(entry) => (
        <>
          {entry.isProtected && <Notice tone="warning" message={t('registers.protectedNotice')} />}
          <Card>
            <DetailRow
              label={t(getLabelKey(`registers.relations.${entry.relation}`))}
              value={entry.name}
            />
            <DetailRow
              label={t('registers.postalAddress')}
              value={entry.postalAddress || t('registers.sameAsApartment')}
            />
            <DetailRow label={t('accounts.email')} value={entry.email || '–'} />
            <DetailRow label={t('accounts.phone')} value={formatPhone(entry.phone) || '–'} />
            <Button
              variant="secondary"
              label={t('common.edit')}
              onPress={() => navigation.navigate('EditRegisterEntry', { entryId })}
            />
          </Card>
          {(entry.exitDate === null || entry.exitDate > today) && <AccountSection {...entry} />}
          <EntryNoticeConsent entry={entry} />
          <DeleteButton
            question={t('registers.deleteEntryQuestion')}
            message={t('registers.deleteEntryHint')}
            onDelete={() => deleteEntry({ entryId })}
          />
        </>
      )}
    </QueryScreen>
  );
}
