import { useEffect, useEffectEvent, useRef } from 'react';
import type { DatePickerProps } from '../../src/platform';

const UNSEEN = {
  position: 'absolute',
  bottom: 0,
  height: 0,
  padding: 0,
  border: 0,
  opacity: 0,
} as const;

/** The browser's own calendar, dropped from an unseen input. */
export function BrowserDatePicker({ day, latestDay, onPick, onCancel }: DatePickerProps) {
  const input = useRef<HTMLInputElement>(null);
  const finish = useEffectEvent((picked: string) => (picked ? onPick(picked) : onCancel()));

  useEffect(() => {
    const calendar = input.current;
    if (!calendar) return;
    calendar.showPicker();
    // Turning a month's page fires `change` too, and no event says that the calendar has closed.
    const watch = setInterval(() => calendar.matches(':open') || finish(calendar.value), 100);
    return () => clearInterval(watch);
  }, []);

  return (
    <input
      ref={input}
      type="date"
      aria-hidden
      tabIndex={-1}
      defaultValue={day}
      max={latestDay}
      style={UNSEEN}
    />
  );
}
