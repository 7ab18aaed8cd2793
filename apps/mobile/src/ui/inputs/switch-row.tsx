import { useState, type ReactNode } from 'react';
import { Switch } from 'react-native';
import { useAction, type Action } from '../buttons/use-action.ts';
import { ListRow, type ListRowProps } from '../lists/list-row.tsx';
import { spacing, useColours } from '../theme.ts';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  /** The switch shows the new value while this is pending. */
  onChange: Action<[value: boolean]>;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colours = useColours();
  const [requestedValue, setRequestedValue] = useState(value);
  const { runAction, isPending } = useAction((newValue: boolean) => {
    setRequestedValue(newValue);
    return onChange(newValue);
  });
  // react-native-web has a separate prop for the thumb of a switch that is on.
  const thumbColours = { thumbColor: colours.switchThumb, activeThumbColor: colours.switchThumb };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isPending ? requestedValue : value}
          onValueChange={runAction}
          disabled={isDisabled}
          hitSlop={spacing.md}
          trackColor={{ true: colours.primary, false: colours.textMuted }}
          {...thumbColours}
        />
      }
    />
  );
}
