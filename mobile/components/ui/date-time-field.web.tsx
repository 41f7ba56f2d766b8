import { type ReactElement, useId } from 'react';

import type { DateTimeFieldProps } from './date-time-props';
import { FieldFrame, useBoxClass } from './field-frame';
import { useFont, useIsDense } from './text';

export function DateTimeField({ mode, value, onChange, ...labelled }: DateTimeFieldProps): ReactElement {
  const errorId = useId();
  const { fontSize } = useFont('body');
  const height = useIsDense() ? 'min-h-[34px]' : 'min-h-[52px]';
  const box = useBoxClass(labelled.error);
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
        className={`${height} w-full min-w-0 border-solid px-3 text-ink focus-within:border-link ${box}`}
      />
    </FieldFrame>
  );
}
