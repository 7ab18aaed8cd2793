import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons/button.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { MembershipList } from './membership-list.tsx';

export function MembershipsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen
      footer={
        <Button label={t('households.enterInvite')} onPress={() => navigation.navigate('Join')} />
      }
    >
      <MembershipList />
    </ScrollScreen>
  );
}
