import { formatPhone } from '@brf/contract/values/phone';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/device-services.ts';
import { Touchable } from '../buttons/touchable.tsx';
import { Row } from '../layout.tsx';
import { spacing } from '../theme.ts';
import { Icon, type IconSource } from './icon.tsx';
import { Text } from './text.tsx';

interface ContactLinkProps {
  icon: IconSource;
  text: string;
  /** For screen readers. */
  label: string;
  url: string;
}

function ContactLink({ icon, text, label, url }: ContactLinkProps): ReactNode {
  const { links } = useDeviceServices();
  return (
    <Touchable aria-label={label} onPress={() => links.openUrl(url)}>
      <Row gap="md" style={{ paddingVertical: spacing.sm }}>
        <Icon icon={icon} colour="primary" size={20} />
        <Text variant="label" colour="primary" style={{ flex: 1, minWidth: 0 }}>
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}

export function PhoneLink({ phone, name }: { phone: string; name?: string }): ReactNode {
  const { t } = useTranslation();
  const text = [name, formatPhone(phone)].filter(Boolean).join('\n');
  return (
    <ContactLink
      icon={Phone}
      text={text}
      label={t('common.call', { phone: text })}
      url={`tel:${phone.replaceAll(' ', '')}`}
    />
  );
}

export function EmailLink({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ContactLink
      icon={Mail}
      text={email}
      label={t('common.sendEmail', { email })}
      url={`mailto:${email}`}
    />
  );
}
