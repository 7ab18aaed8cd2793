import { listEmergencyContactsEndpoint } from '@brf/contract/modules/contacts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { PhoneLink } from '../../ui/content/contact-links.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Card } from '../../ui/layout.tsx';
import { useColours } from '../../ui/theme.ts';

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
      <Caption colour="warning">{t('faults.emergencyHint')}</Caption>
      {contacts.map(({ id, name, phone }) => (
        <PhoneLink key={id} name={name} phone={phone} />
      ))}
    </Card>
  );
}
