import { MAX_SIGN_UP_PERSON_COUNT } from '@brf/contract/modules/events';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { Stepper } from '../../ui/inputs/stepper.tsx';
import { Row } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';

interface SignUpSheetProps {
  title: string;
  /** 0 if the household has not signed up. */
  personCount: number;
  onSave: (personCount: number) => Promise<unknown>;
  onClose: () => void;
}

export function SignUpSheet({ title, personCount, onSave, onClose }: SignUpSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const [chosenCount, setChosenCount] = useState(Math.max(personCount, 1));

  async function saveCount(count: number): Promise<void> {
    await onSave(count);
    showSuccess(t(count === 0 ? 'events.withdrawn' : 'common.saved'));
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Row canWrap style={{ justifyContent: 'space-between' }}>
        <Text variant="label">{t('events.personCountLabel')}</Text>
        <Stepper
          label={t('events.personCountLabel')}
          value={chosenCount}
          min={1}
          max={MAX_SIGN_UP_PERSON_COUNT}
          onChange={setChosenCount}
        />
      </Row>
      <Button
        label={t('events.signUpCount', { count: chosenCount })}
        onPress={() => saveCount(chosenCount)}
        requiresConnection
      />
      {personCount > 0 && (
        <ConfirmationButton
          variant="danger"
          label={t('events.withdraw')}
          question={t('events.withdrawQuestion')}
          onConfirm={() => saveCount(0)}
        />
      )}
    </Sheet>
  );
}
