import {
  revokeGuestAccessEndpoint,
  type Door,
  type GuestAccess,
} from '@brf/contract/modules/locks';
import { useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Badge } from '../../../ui/content/badge.tsx';
import { Section } from '../../../ui/content/section.tsx';
import { Caption } from '../../../ui/content/text.tsx';
import { QueryView, type QueryState } from '../../../ui/feedback/query-view.tsx';
import { useFeedback } from '../../../ui/feedback/use-feedback.ts';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';

function GuestRow({ access }: { access: GuestAccess }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, formatPeriod } = useFormatters();
  const { showSuccess } = useFeedback();
  const revokeGuestAccess = useEndpointMutation(revokeGuestAccessEndpoint);
  const [isOpen, setIsOpen] = useState(false);
  const { guestName, validFrom, validTo, keypadCodeStatus } = access;
  const keypadText = keypadCodeStatus && t(getLabelKey(`locks.keypadStatuses.${keypadCodeStatus}`));

  async function revokeAccess(): Promise<void> {
    await revokeGuestAccess({ guestAccessId: access.id });
    showSuccess(t(keypadText === null ? 'locks.revoked' : 'locks.linkRevoked'));
  }

  return (
    <>
      <ListRow
        icon={UserRound}
        title={guestName}
        subtitle={joinDetails(formatPeriod(validFrom, validTo), keypadText)}
        trailing={<Badge label={t(access.isActive ? 'locks.active' : 'locks.upcoming')} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={guestName} onClose={() => setIsOpen(false)}>
          <DetailRow label={t('locks.title')} value={access.lockName} />
          <DetailRow label={t('locks.starts')} value={formatDayAndTime(validFrom)} />
          <DetailRow label={t('locks.ends')} value={formatDayAndTime(validTo)} />
          <Caption>
            {t(keypadText === null ? 'locks.revokeHint' : 'locks.revokeKeypadHint')}
          </Caption>
          <Button
            variant="danger"
            label={t('locks.revoke')}
            onPress={revokeAccess}
            requiresConnection
          />
        </Sheet>
      )}
    </>
  );
}

interface GuestsSectionProps {
  query: QueryState<GuestAccess[]>;
  revokedCodes: Door['revokedKeypadCodes'];
}

export function GuestsSection({ query, revokedCodes }: GuestsSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section
      title={t('locks.guests')}
      action={{ label: t('locks.newGuest'), onPress: () => navigation.navigate('NewGuest') }}
    >
      <QueryView query={query}>
        {(accesses) =>
          accesses.length + revokedCodes.length === 0 ? (
            <Caption>{t('locks.noGuests')}</Caption>
          ) : (
            <ListGroup>
              {accesses.map((access) => (
                <GuestRow key={access.id} access={access} />
              ))}
              {revokedCodes.map(({ id, guestName, lockName, status }) => (
                <ListRow
                  key={id}
                  icon={Grid3x3}
                  tone={status === 'revoked' ? 'neutral' : 'warning'}
                  title={guestName}
                  subtitle={joinDetails(lockName, t(getLabelKey(`locks.keypadStatuses.${status}`)))}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
