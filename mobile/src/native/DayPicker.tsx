import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { DayPickerProps } from '../device/Device';
import { useLanguage } from '../i18n/useLanguage';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useColors } from '../ui/theme';

export const DayPicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

/** Opens the dialog once. The library's component would reset the selection whenever its parent drew again. */
function AndroidDialog(props: DayPickerProps): null {
  const open = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...boundsOf(props),
      value: toDate(props.day),
      onValueChange: (_event, date) => props.onPick(toDay(date)),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    });
  });
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosSheet(props: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const [day, setDay] = useState(props.day);
  return (
    <Sheet visible title={props.title} onClose={props.onDismiss}>
      <DateTimePicker
        {...boundsOf(props)}
        display="inline"
        locale={language}
        accentColor={colors.brand}
        value={toDate(day)}
        onValueChange={(_event, date) => setDay(toDay(date))}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => props.onPick(day)} />
    </Sheet>
  );
}

function boundsOf({ earliest, latest }: DayPickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: earliest ? toDate(earliest) : undefined,
    maximumDate: latest ? dayjs(latest).endOf('day').toDate() : undefined,
  };
}

// A day goes in and comes out by the phone's own time zone, so it is the same day wherever the phone is.
function toDate(day: string): Date {
  return dayjs(day).toDate();
}

function toDay(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
