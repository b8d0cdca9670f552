import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/theme';

type Props = { icon: LucideIcon; title: string; subtitle: string; value: boolean; onChange: (isOn: boolean) => void };

export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.brand }}
          thumbColor={colors.onNote}
        />
      }
    />
  );
}
