import moment from 'moment-timezone';
import {useState} from 'react';
import type {DateTimePickerProps} from '../../src/services/device';

function openDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function PreviewDateTimePicker({
  title,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [text, setText] = useState(
    moment(value).tz(timeZone).format(moment.HTML5_FMT.DATETIME_LOCAL),
  );
  return (
    <dialog
      ref={openDialog}
      aria-label="Date and time picker"
      onCancel={onCancel}>
      <label>
        {title}{' '}
        <input
          type="datetime-local"
          value={text}
          onChange={event => setText(event.target.value)}
        />
      </label>{' '}
      <button onClick={onCancel}>Cancel</button>{' '}
      <button
        disabled={!text}
        onClick={() => onConfirm(moment.tz(text, timeZone).toDate())}>
        OK
      </button>
    </dialog>
  );
}
