import type { ReactElement } from 'react';

import type { DateFieldProps } from './DateField';
import { Labelled } from './Labelled';

export function DateField({ label, value, onChange, max, error }: DateFieldProps): ReactElement {
  return (
    <Labelled label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        className={`min-h-12 rounded-lg border bg-surface px-3 text-[16px] text-ink outline-primary ${error ? 'border-danger' : 'border-field'}`}
      />
    </Labelled>
  );
}
