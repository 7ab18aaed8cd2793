import Check from 'lucide-react-native/icons/check';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translate-error.ts';
import { Touchable } from '../buttons/touchable.tsx';
import { useAction, type Action } from '../buttons/use-action.ts';
import { Icon } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { ErrorText } from '../feedback/error-text.tsx';
import { Column, Divider, Row } from '../layout.tsx';
import { ListGroup } from '../lists/list-row.tsx';
import { spacing } from '../theme.ts';
import type { ChoiceProps } from './chips.tsx';

interface RadioListProps<Value> extends Omit<ChoiceProps<Value>, 'onChange'> {
  /** The list shows its error if it throws. */
  onChange: Action<[value: Value]>;
}

/** A single choice that is saved at once, with one row per option. */
export function RadioList<Value>({ options, value, onChange }: RadioListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { runAction } = useAction(onChange, (error) => setErrorMessage(translateError(t, error)));

  function selectValue(newValue: Value): void {
    setErrorMessage(undefined);
    runAction(newValue);
  }

  return (
    <Column gap="sm" role="radiogroup">
      <ListGroup>
        {options.map((option) => (
          <Fragment key={String(option.value)}>
            <Divider />
            <Touchable
              role="radio"
              aria-checked={option.value === value}
              onPress={() => selectValue(option.value)}
            >
              <Row gap="md" style={{ justifyContent: 'space-between', padding: spacing.lg }}>
                <Text variant="label">{option.label}</Text>
                {option.value === value && <Icon icon={Check} colour="primary" />}
              </Row>
            </Touchable>
          </Fragment>
        ))}
      </ListGroup>
      <ErrorText message={errorMessage} />
    </Column>
  );
}
