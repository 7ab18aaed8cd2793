import { addDays } from '@brf/contract/values/dates';
import {
  createBoardSubletInviteEndpoint,
  createOwnSubletInviteEndpoint,
  listApartmentSubletsEndpoint,
  listOwnSubletsEndpoint,
  type Sublet,
} from '@brf/contract/workflows/sublets';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { InviteButton } from '../../core/households/invite-button.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

function SubletCard({ sublet, children }: { sublet: Sublet; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { subtenantName, startsOn, endsOn, isWholeApartment, memberCount } = sublet;
  return (
    <Card>
      <Text variant="heading">{subtenantName}</Text>
      <DetailRow
        label={t(isWholeApartment ? 'sublets.wholeApartment' : 'sublets.partOfApartment')}
        value={formatDateRange(startsOn, addDays(endsOn, -1))}
      />
      <Caption>{t(memberCount > 0 ? 'sublets.joined' : 'sublets.notJoined')}</Caption>
      {children}
    </Card>
  );
}

/** For the owner's household. It renders nothing if there is no sublet. */
export function OwnSubletsSection(): ReactNode {
  const { t } = useTranslation();
  const { data: sublets = [] } = useEndpointQuery(listOwnSubletsEndpoint, {});
  const createInvite = useEndpointMutation(createOwnSubletInviteEndpoint);
  if (sublets.length === 0) {
    return null;
  }
  return (
    <Section title={t('sublets.title')}>
      {sublets.map((sublet) => (
        <SubletCard key={sublet.id} sublet={sublet}>
          {sublet.memberCount === 0 && (
            <InviteButton
              label={t('sublets.invite')}
              createInvite={(id) => createInvite({ id, subletId: sublet.id })}
            />
          )}
        </SubletCard>
      ))}
      <Caption>{t('sublets.ownerHint')}</Caption>
    </Section>
  );
}

/** For the board. `hasOwnerJoined` is true if someone in the owner's household has an account. */
export function ApartmentSubletsSection({
  apartmentId,
  hasOwnerJoined,
}: {
  apartmentId: string;
  hasOwnerJoined: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_registers');
  const { data: sublets } = useEndpointQuery(listApartmentSubletsEndpoint, { apartmentId });
  const createInvite = useEndpointMutation(createBoardSubletInviteEndpoint);
  const addAction = {
    label: t('sublets.record'),
    onPress: () => navigation.navigate('NewSublet', { apartmentId }),
  };
  return (
    <Section title={t('sublets.title')} action={canManage ? addAction : undefined}>
      {sublets?.length === 0 && <Caption>{t('sublets.none')}</Caption>}
      {sublets?.map((sublet) => (
        <SubletCard key={sublet.id} sublet={sublet}>
          {canManage && !hasOwnerJoined && sublet.memberCount === 0 && (
            <InviteButton
              label={t('sublets.invite')}
              createInvite={(id) => createInvite({ id, subletId: sublet.id })}
            />
          )}
          {canManage && (
            <Button
              variant="secondary"
              label={t('sublets.changeEnd')}
              onPress={() => navigation.navigate('SubletEnd', sublet)}
            />
          )}
        </SubletCard>
      ))}
    </Section>
  );
}
