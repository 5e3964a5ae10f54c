import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={isOn}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          trackColor={{ true: colors.brand, false: colors.fieldBorder }}
          thumbColor={colors.onGradient}
          hitSlop={12}
        />
      }
    />
  );
}
