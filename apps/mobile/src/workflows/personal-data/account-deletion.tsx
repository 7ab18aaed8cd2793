import {
  deleteAccountEndpoint,
  listDeletionBlockersEndpoint,
} from '@brf/contract/workflows/personal-data';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useSession, useSignOut } from '../../api/session-context.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { TextSection } from '../../ui/content/text-section.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { Card } from '../../ui/layout.tsx';

const SECTIONS = ['erased', 'ended', 'retained'] as const;

export function AccountDeletion(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const signOut = useSignOut();
  const { confirmAction, showSuccess } = useFeedback();
  const blockersQuery = useEndpointQuery(listDeletionBlockersEndpoint, {});
  const deleteAccount = useEndpointMutation(deleteAccountEndpoint);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('personalData.deletion.question'),
      message: t('personalData.deletion.warning', { email: user.email }),
      confirmLabel: t('personalData.deletion.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteAccount({});
    } catch (error) {
      await blockersQuery.refetch();
      throw error;
    }
    showSuccess(t('personalData.deletion.done'));
    await signOut();
  }

  return (
    <QueryView query={blockersQuery}>
      {(blockers) => (
        <>
          {blockers.length > 0 && (
            <Section title={t('personalData.deletion.blocked')}>
              {blockers.map((blocker) => (
                <Notice
                  key={blocker}
                  tone="warning"
                  message={t(getLabelKey(`personalData.deletion.blockers.${blocker}`))}
                />
              ))}
            </Section>
          )}
          <Card gap="lg">
            {SECTIONS.map((section) => (
              <TextSection
                key={section}
                title={t(`personalData.deletion.${section}.title`)}
                text={t(`personalData.deletion.${section}.text`)}
              />
            ))}
          </Card>
          <Button
            variant="danger"
            label={t('personalData.deletion.confirm')}
            onPress={confirmDeletion}
            isDisabled={blockers.length > 0}
            requiresConnection
          />
        </>
      )}
    </QueryView>
  );
}
