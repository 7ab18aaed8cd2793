import type { ReactNode } from 'react';
import { Touchable } from '../buttons/touchable.tsx';
import { Text } from '../content/text.tsx';
import { Row } from '../layout.tsx';
import { radii, spacing, useColours } from '../theme.ts';
import type { ChoiceProps } from './chips.tsx';

const INSET = 2;
const regularVariants = { selected: 'label', unselected: 'body' } as const;
const compactVariants = { selected: 'captionLabel', unselected: 'caption' } as const;

/** Switches between two or three views of one screen. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const colours = useColours();
  const variants = options.length > 2 ? compactVariants : regularVariants;
  return (
    <Row
      role="radiogroup"
      style={{
        alignItems: 'stretch',
        padding: INSET,
        borderRadius: radii.control,
        backgroundColor: colours.surfaceMuted,
      }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              { flex: 1, paddingHorizontal: spacing.xs, borderRadius: radii.control - INSET },
              isSelected && { backgroundColor: colours.selectedSegment },
            ]}
          >
            <Text
              variant={isSelected ? variants.selected : variants.unselected}
              colour={isSelected ? 'primary' : 'text'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
