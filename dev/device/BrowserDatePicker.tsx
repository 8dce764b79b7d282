import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/common/Sheet';
import type { DatePickerProps } from '@/contexts/PortsContext';
import { useText } from '@/hooks/useText';

export function BrowserDatePicker({ title, withTime, wallClock, onPick, onClose }: DatePickerProps): ReactNode {
  const { t } = useText();
  const [day, time] = wallClock.split('T');
  const [typed, setTyped] = useState(withTime ? wallClock : day);
  const onPress = (): void => onPick(withTime ? typed : `${typed}T${time}`);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      confirm={{ label: t('common.done'), disabled: !/^\d{4}-/.test(typed), onPress }}
    >
      <input
        aria-label={title}
        type={withTime ? 'datetime-local' : 'date'}
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
    </Sheet>
  );
}
