import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { IconSource } from '../../ui/icon.tsx';
import type { LabelledAction } from '../../ui/text-button.tsx';

export function useReportAction(): LabelledAction & { icon: IconSource } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('faults.report'), icon: Plus, onPress: () => navigation.navigate('NewFault') };
}
