import type { Language } from '@brf/contract/fields';
import { getTranslations } from '../../i18n/translations.ts';

/** Merges the `auditActions` of every feature's translations. */
export function getAuditActionLabels(language: Language): Map<string, string> {
  return new Map(
    Object.values(getTranslations(language)).flatMap((texts) =>
      'auditActions' in texts ? Object.entries<string>(texts.auditActions) : [],
    ),
  );
}
