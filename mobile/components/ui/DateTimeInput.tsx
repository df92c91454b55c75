import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { formatDate, formatDateTime } from '@/lib/format/time';
import { currentLanguage, useTranslation } from '@/lib/i18n';
import { dateTimeValue, type DateTimeInputProps } from './dateTimeValue';
import { PickerButton } from './PickerButton';

/** The platform's own picker: a wheel under the field on iOS, a dialog or two on Android. */
export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  invalid,
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const [wheelShown, setWheelShown] = useState(false);
  const date = value ? parseISO(value) : startOfHour(addHours(new Date(), 1));
  const pick = (_event: unknown, picked: Date): void => onChange(dateTimeValue(picked, mode));

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      // The wheel reports only a turn, so the date that it starts on is taken at once.
      if (!value) pick(undefined, date);
      return setWheelShown(!wheelShown);
    }
    const askTime = (_event: unknown, day: Date): void =>
      DateTimePickerAndroid.open({ mode: 'time', value: day, is24Hour: true, onValueChange: pick });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: date,
      onValueChange: mode === 'date' ? pick : askTime,
    });
  }

  return (
    <View>
      <PickerButton
        icon="calendar-outline"
        label={label}
        value={value && (mode === 'date' ? formatDate(value) : formatDateTime(value))}
        placeholder={t('common.chooseDate')}
        invalid={invalid}
        onPress={open}
      />
      {wheelShown && value ? (
        <DateTimePicker
          display="spinner"
          mode={mode}
          value={date}
          locale={currentLanguage()}
          onValueChange={pick}
        />
      ) : null}
    </View>
  );
}
