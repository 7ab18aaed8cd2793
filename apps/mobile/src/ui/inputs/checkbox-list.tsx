import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Fragment, type ReactNode } from 'react';
import { Touchable } from '../buttons/touchable.tsx';
import { Icon } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { Divider, Row } from '../layout.tsx';
import { ListGroup } from '../lists/list-row.tsx';
import { spacing } from '../theme.ts';
import type { Option } from './chips.tsx';

interface CheckboxListProps {
  options: Option<string>[];
  values: string[];
  onToggle: (option: Option<string>) => void;
}

export function CheckboxList({ options, values, onToggle }: CheckboxListProps): ReactNode {
  return (
    <ListGroup>
      {options.map((option) => {
        const isChecked = values.includes(option.value);
        return (
          <Fragment key={option.value}>
            <Divider />
            <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onToggle(option)}>
              <Row gap="md" style={{ padding: spacing.lg }}>
                <Icon
                  icon={isChecked ? SquareCheck : Square}
                  colour={isChecked ? 'primary' : 'textMuted'}
                />
                <Text variant="label">{option.label}</Text>
              </Row>
            </Touchable>
          </Fragment>
        );
      })}
    </ListGroup>
  );
}
