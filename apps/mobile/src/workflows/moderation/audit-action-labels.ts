import type { Language } from '@brf/contract/values/fields';
import { getTranslations } from '../../shell/translations.ts';

/** Merges the `auditActions` of every feature's translations. */
export function getAuditActionLabels(language: Language): Map<string, string> {
  return new Map(
    Object.values(getTranslations(language)).flatMap((texts) =>
      'auditActions' in texts ? Object.entries<string>(texts.auditActions) : [],
    ),
  );
}
