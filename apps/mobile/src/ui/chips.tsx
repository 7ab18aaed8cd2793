import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { radii, spacing, useColours } from './theme.ts';
import { Touchable } from './touchable.tsx';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. The chips wrap onto further lines. */
export function Chips<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const colours = useColours();
  return (
    <Row role="radiogroup" canWrap style={{ columnGap: spacing.sm }}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <View
              style={[
                styles.chip,
                { backgroundColor: isSelected ? colours.primary : colours.surface },
              ]}
            >
              <Text variant="captionLabel" colour={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** Chips on one line that scrolls to the screen's edges. */
export function FilterChips<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={{ paddingHorizontal: spacing.lg }}
    >
      <Chips {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radii.pill, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
