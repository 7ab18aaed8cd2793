import { newsFieldsSchema } from '@brf/contract/modules/forum';
import type { NewsDetails } from '@brf/contract/modules/forum/news-delivery';
import {
  audienceSchema,
  audienceTypeSchema,
  hasAudienceIds,
  MAX_AUDIENCE_ID_COUNT,
  periodSchema,
  type NewsAudience,
} from '@brf/contract/modules/forum/news-fields';
import { addDays } from '@brf/contract/values/dates';
import { localTimeSchema, type LocalTime } from '@brf/contract/values/fields';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { draftFilesSchema } from '../../../core/files/use-file-uploader.ts';
import type { Formatters } from '../../../i18n/formatters.ts';

/** A chosen entrance or apartment. */
const choicesSchema = z.array(z.object({ value: z.string(), label: z.string() }));

const valuesSchema = newsFieldsSchema.pick({ title: true, body: true, isPinned: true }).extend({
  isImportant: z.boolean(),
  isOnWallScreen: z.boolean(),
  isCorrection: z.boolean(),
  photos: draftFilesSchema,
  attachments: draftFilesSchema,
  audienceType: audienceTypeSchema,
  entrances: choicesSchema,
  apartments: choicesSchema,
  hasPeriod: z.boolean(),
  period: z.object(periodSchema.shape),
  isScheduled: z.boolean(),
  publicationTime: localTimeSchema,
});
export type NewsFormValues = z.infer<typeof valuesSchema>;

export function getAudience(
  values: Pick<NewsFormValues, 'audienceType' | 'entrances' | 'apartments'>,
): NewsAudience {
  const type = values.audienceType;
  return { type, ids: hasAudienceIds(type) ? values[type].map(({ value }) => value) : [] };
}

export function createNewsFormSchema(t: TFunction, isPublished: boolean): typeof valuesSchema {
  return valuesSchema
    .refine((values) => isPublished || audienceSchema.safeParse(getAudience(values)).success, {
      path: ['audienceType'],
      error: t('forum.audience.required', { limit: MAX_AUDIENCE_ID_COUNT }),
    })
    .refine(({ hasPeriod, period }) => !hasPeriod || periodSchema.safeParse(period).success, {
      path: ['period', 'end', 'time'],
      error: t('forum.period.endsTooEarly'),
    });
}

export function createEmptyNewsValues({ getToday }: Formatters): NewsFormValues {
  const date = addDays(getToday(), 1);
  return {
    title: '',
    body: '',
    isPinned: false,
    isImportant: false,
    isOnWallScreen: false,
    isCorrection: false,
    photos: [],
    attachments: [],
    audienceType: 'all',
    entrances: [],
    apartments: [],
    hasPeriod: false,
    period: { start: { date, time: '09:00' }, end: { date, time: '12:00' } },
    isScheduled: false,
    publicationTime: { date, time: '08:00' },
  };
}

/** Returns every value except the files. */
export function getNewsFormValues(news: NewsDetails, formatters: Formatters): NewsFormValues {
  const { getLocalDate, formatTime } = formatters;
  const {
    body,
    isPinned,
    isImportant,
    audienceType,
    audienceChoices,
    startsAt,
    endsAt,
    scheduledAt,
  } = news;
  const getLocalTime = (timestamp: string): LocalTime => ({
    date: getLocalDate(timestamp),
    time: formatTime(timestamp),
  });
  const choices = audienceChoices.map(({ id, name }) => ({ value: id, label: name }));
  return {
    ...createEmptyNewsValues(formatters),
    title: news.title ?? '',
    body,
    isPinned,
    isImportant,
    isOnWallScreen: news.isOnWallScreen,
    // An empty choice of apartments cannot be saved, so an unknown audience is never widened.
    audienceType: audienceType === 'unknown' ? 'apartments' : audienceType,
    entrances: audienceType === 'entrances' ? choices : [],
    apartments: audienceType === 'apartments' ? choices : [],
    ...(startsAt !== null &&
      endsAt !== null && {
        hasPeriod: true,
        period: { start: getLocalTime(startsAt), end: getLocalTime(endsAt) },
      }),
    ...(scheduledAt !== null && { isScheduled: true, publicationTime: getLocalTime(scheduledAt) }),
  };
}
