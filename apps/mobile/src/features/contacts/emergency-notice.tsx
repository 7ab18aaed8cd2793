import { listEmergencyContactsEndpoint } from '@brf/contract/contacts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { Card } from '../../ui/layout.tsx';
import { Caption } from '../../ui/text.tsx';
import { useColours } from '../../ui/theme.ts';
import { PhoneLink } from './contact-links.tsx';

/** Renders nothing if the association has no emergency contact. */
export function EmergencyNotice(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { data: contacts = [] } = useEndpointQuery(listEmergencyContactsEndpoint, {});
  if (contacts.length === 0) {
    return null;
  }
  return (
    <Card gap="sm" style={{ backgroundColor: colours.warningMuted }}>
      <Caption colour="warning">{t('contacts.emergencyHint')}</Caption>
      {contacts.map(({ id, name, phone }) => (
        <PhoneLink key={id} name={name} phone={phone} />
      ))}
    </Card>
  );
}
