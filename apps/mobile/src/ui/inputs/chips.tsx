import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScrollViewInstance,
} from 'react-native';
import { Touchable } from '../buttons/touchable.tsx';
import { Text } from '../content/text.tsx';
import { Row } from '../layout.tsx';
import { radii, spacing, useColours } from '../theme.ts';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipsProps<Value> extends ChoiceProps<Value> {
  onChipLayout?: (value: Value, layout: LayoutRectangle) => void;
}

/** A single choice. The chips wrap onto further lines. */
export function Chips<Value>({
  options,
  value,
  onChange,
  onChipLayout,
}: ChipsProps<Value>): ReactNode {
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
            onLayout={(event) => onChipLayout?.(option.value, event.nativeEvent.layout)}
          >
            <View
              style={[
                styles.chip,
                isSelected
                  ? { backgroundColor: colours.primary, borderColor: colours.primary }
                  : { backgroundColor: colours.surface, borderColor: colours.border },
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

/** Chips on one line that scrolls to the screen's edges. A pressed chip scrolls to the centre. */
export function FilterChips<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const centresByValue = useRef(new Map<Value, number>());
  const visibleWidth = useWindowDimensions().width - 2 * spacing.lg;

  function storeCentre(chipValue: Value, { x, width }: LayoutRectangle): void {
    centresByValue.current.set(chipValue, x + width / 2);
  }

  function selectChip(chipValue: Value): void {
    const centre = centresByValue.current.get(chipValue) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centre - visibleWidth / 2) });
    onChange(chipValue);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={{ paddingHorizontal: spacing.lg }}
    >
      <Chips options={options} value={value} onChange={selectChip} onChipLayout={storeCentre} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderWidth: 1,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
