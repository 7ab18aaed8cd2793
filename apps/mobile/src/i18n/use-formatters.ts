import { useTranslation } from 'react-i18next';
import { useSession } from '../api/session-context.ts';
import { createFormatters, type Formatters } from './formatters.ts';

const DEFAULT_TIME_ZONE = 'Europe/Stockholm';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { membership } = useSession();
  return createFormatters(t, i18n.language, membership?.association.timeZone ?? DEFAULT_TIME_ZONE);
}
