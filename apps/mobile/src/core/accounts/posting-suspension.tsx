import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../api/session-context.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';

/** A suspension that begins while the screen is open is ignored, so that typed text stays on screen. */
export function useIsPostingSuspended(): boolean {
  const { isPostingSuspended } = useMembership();
  const [wasSuspendedAtMount] = useState(isPostingSuspended);
  return wasSuspendedAtMount && isPostingSuspended;
}

export function PostingSuspendedNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="warning" message={t('errors.POSTING_SUSPENDED')} />;
}

/** Returns a screen that shows a suspended member the reason instead of the form. */
export function guardPosting(PostingScreen: ComponentType): ComponentType {
  return function GuardedPostingScreen(): ReactNode {
    const isSuspended = useIsPostingSuspended();
    return isSuspended ? (
      <ScrollScreen>
        <PostingSuspendedNotice />
      </ScrollScreen>
    ) : (
      <PostingScreen />
    );
  };
}
