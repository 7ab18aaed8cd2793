import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { LabelledAction } from '../../ui/buttons/text-button.tsx';
import type { IconSource } from '../../ui/content/icon.tsx';

export function useReportAction(
  screen: 'NewFault' | 'NewStaffFault' = 'NewFault',
): LabelledAction & { icon: IconSource } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('faults.report'), icon: Plus, onPress: () => navigation.navigate(screen) };
}
