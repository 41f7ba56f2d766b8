import { type ReactElement, useId } from 'react';

import type { DateTimeFieldProps } from './date-time-props';
import { boxClass, FieldFrame } from './field-frame';
import { useFont } from './text';

export function DateTimeField({ mode, value, onChange, ...labelled }: DateTimeFieldProps): ReactElement {
  const errorId = useId();
  const { fontSize } = useFont('body');
  return (
    <FieldFrame {...labelled} errorId={errorId}>
      <input
        type={mode}
        aria-label={labelled.label}
        {...(labelled.error && { 'aria-invalid': true, 'aria-describedby': errorId })}
        value={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{ fontSize }}
        className={`min-h-[52px] w-full min-w-0 rounded-[12px] border-solid px-3 text-ink focus-within:border-link ${boxClass(labelled.error)}`}
      />
    </FieldFrame>
  );
}
