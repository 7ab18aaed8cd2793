import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Notice } from '../feedback/notice.tsx';
import type { FirstAttempt } from './use-new-record.ts';

// The notice is in a footer, which does not scroll.
const MAX_DESCRIPTION_LENGTH = 120;

export function FirstAttemptNotice({ description, keepRecord }: FirstAttempt): ReactNode {
  const { t } = useTranslation();
  // A small screen has no room for the keyboard, the notice and the user's input.
  useEffect(() => Keyboard.dismiss(), []);
  const excerpt =
    description.length > MAX_DESCRIPTION_LENGTH
      ? `${description.slice(0, MAX_DESCRIPTION_LENGTH)}…`
      : description;
  return (
    <Notice
      tone="warning"
      message={t('firstAttempt.stored', { description: excerpt.replaceAll('\n', ' ') })}
      action={{ label: t('firstAttempt.keep'), onPress: keepRecord }}
    />
  );
}
