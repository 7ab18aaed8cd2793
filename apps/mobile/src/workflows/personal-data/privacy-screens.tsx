import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { AccountDeletion } from './account-deletion.tsx';
import { PrivacyOverview } from './privacy-overview.tsx';

export function PrivacyScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <PrivacyOverview onDeleteAccount={() => navigation.navigate('DeleteAccount')} />
    </ScrollScreen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  return (
    <ScrollScreen>
      <AccountDeletion />
    </ScrollScreen>
  );
}
