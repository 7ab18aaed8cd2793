import { use, type ReactNode } from 'react';
import { get } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../feedback/notice.tsx';
import { EditConflictContext, isSameValue } from './edit-conflict.ts';

export interface ConcurrentEditNoticeProps {
  name: string;
  /** By default, only a string is quoted. */
  formatValue?: (value: unknown) => string | undefined;
}

/** After an `EDIT_CONFLICT`, shows what the other person saved in the field `name`, if they changed it. */
export function ConcurrentEditNotice({ name, formatValue }: ConcurrentEditNoticeProps): ReactNode {
  const { t } = useTranslation();
  const edit = use(EditConflictContext)?.concurrentEdit;
  const latestValue: unknown = get(edit?.latestValues, name);
  if (isSameValue(latestValue, get(edit?.previousValues, name))) {
    return null;
  }
  const value = formatValue?.(latestValue) ?? latestValue;
  return (
    <Notice
      tone="warning"
      message={
        typeof value === 'string' && value !== ''
          ? t('editConflict.changedTo', { value })
          : t('editConflict.changed')
      }
    />
  );
}
