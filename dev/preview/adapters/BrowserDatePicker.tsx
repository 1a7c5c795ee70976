import type { DatePickerProps } from '@aljihu/mobile/src/platform/Platform';
import { useState, type ReactNode } from 'react';

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const [day, setDay] = useState(props.day);
  return (
    <form
      className="date-picker"
      style={{ colorScheme: props.colorScheme }}
      action={() => props.onSelect(day)}
    >
      <input
        type="date"
        aria-label="Date picker"
        required
        value={day}
        min={props.minimumDay}
        max={props.maximumDay}
        onChange={(event) => setDay(event.target.value)}
      />
      <button type="button" onClick={props.onDismiss}>
        Cancel
      </button>
      <button>OK</button>
    </form>
  );
}
