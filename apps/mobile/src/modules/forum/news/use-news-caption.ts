import type { Post } from '@brf/contract/modules/forum';
import { useTranslation } from 'react-i18next';
import { useHasAccess } from '../../../api/session-context.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';

/** Returns a function that gives text such as `Your entrance · Tue 9 Feb 09:00–12:00`, which is empty for most posts. */
export function useNewsCaption(): (post: Post) => string {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  // The board also sees news whose audience it is not in.
  const labelGroup = useHasAccess('manage_content') ? 'types' : 'ownTypes';

  return ({ audienceType, startsAt, endsAt }) =>
    joinDetails(
      audienceType !== 'all' && t(getLabelKey(`forum.audience.${labelGroup}.${audienceType}`)),
      startsAt && endsAt && formatPeriod(startsAt, endsAt),
    );
}
