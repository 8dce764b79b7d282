import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/contexts/PortsContext';
import { useText } from '@/hooks/useText';
import { fromWallClock, toWallClock } from '@/utils/dates';
import { Sheet } from '../common/Sheet';

const ZONE = 'Asia/Bangkok';

/** The system's picker, set to Bangkok's clock wherever the phone is. */
export function PhoneDatePicker(props: DatePickerProps): ReactNode {
  // Android's dialog starts again whenever its props change, so it keeps those that it opened with.
  const [picker] = useState(<SystemPicker {...props} />);
  return picker;
}

function SystemPicker({ title, withTime, wallClock, onPick, onClose }: DatePickerProps): ReactNode {
  const { t, locale } = useText();
  const [value, setValue] = useState(() => new Date(fromWallClock(wallClock)));
  const [step, setStep] = useState<'date' | 'time'>('date');
  const pick = (date: Date): void => onPick(toWallClock(date.toISOString()));

  // Android has a dialog for the date and another for the time.
  function onAndroidStep(_: unknown, date: Date): void {
    if (!withTime || step === 'time') return pick(date);
    setValue(date);
    setStep('time');
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        key={step}
        mode={step}
        is24Hour
        timeZoneName={ZONE}
        value={value}
        onValueChange={onAndroidStep}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose} confirm={{ label: t('common.done'), onPress: () => pick(value) }}>
      <DateTimePicker
        display="spinner"
        mode={withTime ? 'datetime' : 'date'}
        locale={locale === 'th' ? 'th-TH' : 'en-GB'}
        timeZoneName={ZONE}
        value={value}
        onValueChange={(_, date) => setValue(date)}
      />
    </Sheet>
  );
}
