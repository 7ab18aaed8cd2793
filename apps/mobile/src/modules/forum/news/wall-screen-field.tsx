import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsModuleEnabled } from '../../../api/session-context.ts';
import { SwitchField } from '../../../ui/form/switch-field.tsx';
import type { NewsFormValues } from './news-form-values.ts';

/** Anyone can read a wall screen, so only news for everyone has the switch. */
export function WallScreenField({ control }: { control: Control<NewsFormValues> }): ReactNode {
  const { t } = useTranslation();
  const hasBookings = useIsModuleEnabled('bookings');
  const audienceType = useWatch({ control, name: 'audienceType' });
  if (!hasBookings || audienceType !== 'all') {
    return null;
  }
  return (
    <SwitchField
      control={control}
      name="isOnWallScreen"
      label={t('forum.showOnWallScreen')}
      hint={t('forum.showOnWallScreenHint')}
    />
  );
}
