import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../api/session-context.ts';
import { subscribeToResume } from '../app-state.ts';
import { createFormatters, type Formatters } from './formatters.ts';

const DEFAULT_TIME_ZONE = 'Europe/Stockholm';

function getCurrentMinute(): number {
  return Math.floor(Date.now() / 60_000);
}

export function useFormatters(): Formatters {
  // Texts such as "Tomorrow" and "12 min" become outdated while the app is in the background.
  useSyncExternalStore(subscribeToResume, getCurrentMinute);
  const { t, i18n } = useTranslation();
  const { membership } = useSession();
  return createFormatters(t, i18n.language, membership?.association.timeZone ?? DEFAULT_TIME_ZONE);
}
