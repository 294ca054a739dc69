import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { GlyphName } from '@/types/icons';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, isDisabled, onChange, ...rowProps }: Props): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      control={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ true: palette.primary, false: palette.inputBorder }}
          thumbColor="#ffffff"
        />
      }
    />
  );
}
