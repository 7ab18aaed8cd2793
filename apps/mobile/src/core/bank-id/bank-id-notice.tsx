import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../api/session-context.ts';
import { Notice } from '../../ui/feedback/notice.tsx';

/** For an officer whose session has only an e-mail code. */
export function BankIdNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useMembership().needsBankId && (
      <Notice
        tone="warning"
        message={t('bankId.neededForOffice')}
        action={{ label: t('bankId.identify'), onPress: () => navigation.navigate('BankId') }}
      />
    )
  );
}
