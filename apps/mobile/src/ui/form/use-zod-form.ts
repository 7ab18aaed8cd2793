import { issueCauseSchema } from '@brf/contract/values/issue-causes';
import { formatNumber } from '@brf/contract/values/numbers';
import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useConflictMerge } from './edit-conflict.ts';

function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === undefined || issue.input === null) {
    return t('validation.required');
  }
  const cause =
    issue.code === 'custom' ? issueCauseSchema.safeParse(issue.params?.cause).data : undefined;
  if (cause !== undefined) {
    return t(`validation.causes.${cause}`);
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return t('validation.integer');
  }
  if (issue.code === 'too_big') {
    return t(issue.origin === 'string' ? 'validation.maxLength' : 'validation.maximum', {
      limit: formatNumber(Number(issue.maximum)),
    });
  }
  if (issue.code === 'too_small') {
    return t(issue.origin === 'string' ? 'validation.minLength' : 'validation.minimum', {
      limit: formatNumber(Number(issue.minimum)),
    });
  }
  return t(Number.isNaN(issue.input) ? 'validation.number' : 'validation.invalid');
}

/** Creates a form that is validated by `schema`, normally an endpoint's input, with translated errors. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: (issue) => translateIssue(t, issue) }),
    defaultValues,
  });
  useConflictMerge(form, defaultValues);
  return form;
}
