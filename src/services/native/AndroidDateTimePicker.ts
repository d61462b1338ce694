import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../device';

type DialogMode = 'date' | 'time';

/** Resolves to `null` when the dialog is dismissed. */
function openDialog(mode: DialogMode, value: Date, timeZoneName: string) {
  return new Promise<Date | null>((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName,
      onValueChange: (_event, selectedValue) => resolve(selectedValue),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so this asks for the date, then the time. */
export function AndroidDateTimePicker({
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const pickDateTime = useEffectEvent(async () => {
    const date = await openDialog('date', value, timeZone);
    return date && openDialog('time', date, timeZone);
  });
  const reportResult = useEffectEvent((dateTime: Date | null) =>
    dateTime ? onConfirm(dateTime) : onCancel(),
  );

  useEffect(() => {
    let isOpen = true;
    pickDateTime()
      // A dialog fails to open when the app has no foreground activity.
      .catch(() => null)
      .then(dateTime => {
        if (isOpen) {
          isOpen = false;
          reportResult(dateTime);
        }
      });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss('date');
        DateTimePickerAndroid.dismiss('time');
      }
    };
  }, []);

  return null;
}
