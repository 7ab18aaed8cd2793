import { faultCategorySchema } from '@brf/contract/modules/faults';
import type { TFunction } from 'i18next';
import type { Option } from '../../ui/inputs/chips.tsx';

export function listCategoryOptions(t: TFunction): Option<string>[] {
  return faultCategorySchema.options.map((value) => ({
    value,
    label: t(`faults.categories.${value}`),
  }));
}
