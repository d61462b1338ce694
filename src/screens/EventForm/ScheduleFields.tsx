import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {PickerField} from '../../components/forms/PickerField';
import {useServices} from '../../context/services';
import {changeTimeZone, moveStart} from '../../domain/eventForm';
import type {Schedule} from '../../types/entities';
import {formatInZone} from '../../utils/formatTime';
import {buildTimeZoneOption, listTimeZoneOptions} from './pickerOptions';
import {SearchableSelectField} from './SearchableSelectField';

interface ScheduleFieldsProps {
  schedule: Schedule;
  startError?: string;
  endError?: string;
  onChange(changes: Partial<Schedule>): void;
}

export function ScheduleFields({
  schedule,
  startError,
  endError,
  onChange,
}: ScheduleFieldsProps) {
  const {starts_at, ends_at, time_zone} = schedule;
  return (
    <>
      <DateTimeField
        label="Starts"
        timestamp={starts_at}
        timeZone={time_zone}
        error={startError}
        onChange={start => onChange(moveStart(schedule, start))}
      />
      <DateTimeField
        label="Ends"
        timestamp={ends_at}
        timeZone={time_zone}
        error={endError}
        onChange={end => onChange({ends_at: end.toISOString()})}
      />
      <SearchableSelectField
        label="Time zone"
        searchLabel="Search for a city"
        searchAdvice="Try the capital, or the nearest large city."
        selected={buildTimeZoneOption(time_zone, starts_at)}
        listOptions={() => listTimeZoneOptions(starts_at)}
        onChange={timeZone => onChange(changeTimeZone(schedule, timeZone))}
      />
    </>
  );
}

interface DateTimeFieldProps {
  label: string;
  timestamp: string;
  timeZone: string;
  error?: string;
  onChange(value: Date): void;
}

function DateTimeField({
  label,
  timestamp,
  timeZone,
  error,
  onChange,
}: DateTimeFieldProps) {
  const {DateTimePicker} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueLabel={formatInZone(timestamp, timeZone, 'ddd D MMM YYYY, HH:mm')}
        icon={Calendar}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          value={new Date(timestamp)}
          timeZone={timeZone}
          onConfirm={value => {
            setIsOpen(false);
            onChange(value);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
