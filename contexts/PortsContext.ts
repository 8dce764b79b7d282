import { createContext, type ComponentType } from 'react';
import type { Device } from '@/services/device/ports';
import { useProvided } from './useProvided';

export interface DatePickerProps {
  title: string;
  withTime: boolean;
  /** What the clock shows, with no zone: YYYY-MM-DDTHH:mm. */
  wallClock: string;
  onPick: (wallClock: string) => void;
  onClose: () => void;
}

/** What an entry point hands to the app. */
export interface Ports {
  device: Device;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}

export const PortsContext = createContext<Ports | null>(null);

export const usePorts = (): Ports => useProvided(PortsContext);
