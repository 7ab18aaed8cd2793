import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translate-error.ts';
import { Touchable } from '../buttons/touchable.tsx';
import { useAction, type Action } from '../buttons/use-action.ts';
import { Icon, IconTile, type IconSource } from '../content/icon.tsx';
import { Caption, Text } from '../content/text.tsx';
import { ErrorText } from '../feedback/error-text.tsx';
import { Column, Divider, Row } from '../layout.tsx';
import { ListGroup } from '../lists/list-row.tsx';
import { spacing } from '../theme.ts';
import type { Option } from './chips.tsx';

export interface RadioOption<Value> extends Option<Value> {
  hint?: string;
  icon?: IconSource;
}

interface RadioListProps<Value> {
  options: RadioOption<Value>[];
  value: Value;
  /** The list shows its error if it throws. */
  onChange: Action<[value: Value]>;
}

/** A single choice, with one row per option. */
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
              <Row gap="md" style={{ padding: spacing.lg }}>
                {option.icon && <IconTile icon={option.icon} />}
                <Column isFlexible>
                  <Text variant="label">{option.label}</Text>
                  {option.hint !== undefined && <Caption>{option.hint}</Caption>}
                </Column>
                {option.value === value ? (
                  <Icon icon={CircleCheck} colour="primary" />
                ) : (
                  <Icon icon={Circle} />
                )}
              </Row>
            </Touchable>
          </Fragment>
        ))}
      </ListGroup>
      <ErrorText message={errorMessage} />
    </Column>
  );
}
