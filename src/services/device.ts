import type {ComponentType} from 'react';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type HapticFeedback = 'success' | 'warning' | 'error' | 'impact';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface KeepAwake {
  acquireWakeLock(): void;
  releaseWakeLock(): void;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface DateTimePickerProps {
  title: string;
  value: Date;
  /** The IANA zone in which the picker shows and reads the time. */
  timeZone: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** A modal date and time picker, open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
