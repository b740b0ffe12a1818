import { useState } from 'react';
import type { DateTimeInputProps } from '../../src/services/Services';

export const BrowserDateTimeInput = ({
  label,
  mode,
  value,
  onChange,
}: DateTimeInputProps) => {
  // A half-typed value is empty, and must not be reset while the user is still typing.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      className="date-time-input"
      aria-label={label}
      type={mode}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={typed ?? value ?? ''}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(target.value || null);
      }}
      onBlur={() => setTyped(null)}
    />
  );
};
