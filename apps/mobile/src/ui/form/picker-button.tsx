import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Touchable } from '../buttons/touchable.tsx';
import { Icon, type IconSource } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { useInputStyle } from '../inputs/text-input.tsx';
import { Row } from '../layout.tsx';

interface PickerButtonProps {
  icon: IconSource;
  /** The field's label, for screen readers. */
  label: string;
  valueText: string;
  hasError: boolean;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** Shows a field's value like an input, and toggles the picker that edits it. */
export function PickerButton({
  icon,
  label,
  valueText,
  hasError,
  isOpen,
  onOpenChange,
}: PickerButtonProps): ReactNode {
  const inputStyle = useInputStyle(hasError);

  function togglePicker(): void {
    Keyboard.dismiss();
    onOpenChange(!isOpen);
  }

  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      aria-expanded={isOpen}
      onPress={togglePicker}
      style={inputStyle}
    >
      <Row gap="md">
        <Icon icon={icon} size={20} />
        <Text>{valueText}</Text>
      </Row>
    </Touchable>
  );
}
