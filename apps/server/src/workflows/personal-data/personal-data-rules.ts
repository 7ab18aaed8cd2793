import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';
import { features } from '../features.ts';

export const personalDataRules: PersonalDataRules[] = features.flatMap(
  (feature) => feature.personalDataRules ?? [],
);
