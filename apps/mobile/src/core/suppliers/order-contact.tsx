import type { OrderMessages } from '@brf/contract/core/suppliers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { EmailLink, PhoneLink } from '../../ui/content/contact-links.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Card, Column } from '../../ui/layout.tsx';

interface OrderContactProps {
  name: string;
  phone: string;
  email: string;
  messages: OrderMessages;
}

/** An order's messages, and the contact details of its supplier. */
export function OrderContact({ name, phone, email, messages }: OrderContactProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  return (
    <>
      {messages.length > 0 && (
        <Section title={t('suppliers.messages')}>
          <Card>
            {messages.map(({ id, author, body, createdAt }) => (
              <Column key={id}>
                <Caption>
                  {joinDetails(
                    author === 'resident' ? t('suppliers.you') : name,
                    createdAt && formatAge(createdAt),
                  )}
                </Caption>
                <Text selectable>{body}</Text>
              </Column>
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('suppliers.contact', { name })}>
        <Card gap="xs">
          {phone !== '' && <PhoneLink phone={phone} />}
          <EmailLink email={email} />
        </Card>
      </Section>
    </>
  );
}
