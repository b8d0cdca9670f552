import { formatDay, jakartaDay } from '@qris/core/rules/jakartaTime';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { useLanguage } from '../i18n/useLanguage';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { PickerBox } from './PickerBox';
import { useFormField } from './useFormField';

type Props = { name: string; label: string; hint?: string; earliest?: string; latest?: string; clearable?: boolean };

/** A field of the enclosing Formik form that holds a day, as `2025-03-01`, or is empty. */
export function DayField({ name, label, hint, earliest, latest, clearable = false }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DayPicker, clock } = useDevice();
  const { value, change, problem } = useFormField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const chosen = value === '' ? undefined : formatDay(value, language);
  const shownFirst = clamp(value || jakartaDay(new Date(clock.now())), earliest, latest);

  function pick(day: string): void {
    setIsOpen(false);
    change(day);
  }

  return (
    <FieldFrame label={label} hint={hint} error={problem}>
      <View style={styles.row}>
        <View style={styles.box}>
          <PickerBox
            label={label}
            chosen={chosen}
            icon={Calendar}
            hasProblem={problem !== undefined}
            onOpen={() => setIsOpen(true)}
          />
        </View>
        {clearable && value !== '' && <IconButton icon={X} label={t('common.clearDate')} onPress={() => change('')} />}
      </View>
      {isOpen && (
        <DayPicker
          title={label}
          day={shownFirst}
          earliest={earliest}
          latest={latest}
          onPick={pick}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

function clamp(day: string, earliest = day, latest = day): string {
  if (day < earliest) return earliest;
  return day > latest ? latest : day;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  box: { flex: 1 },
});
