import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { useAnnouncement } from './notice';
import { Text, useIsDense } from './text';
import { useIsCramped } from './text-scale';

export interface Labelled {
  label: string;
  /** Stands beside the label. */
  aside?: string;
  /** Stands below the control. */
  hint?: string;
  error?: string;
  /** For a control whose purpose is plain to the eye. Screen readers still get the label. */
  isLabelHidden?: boolean;
}

export function useBoxClass(error: string | undefined, isFocused = false): string {
  const shape = useIsDense()
    ? `rounded-[8px] border ${isFocused ? 'web:ring-1 web:ring-link' : ''}`
    : 'rounded-[12px] border-2';
  return `${shape} bg-surface ${isFocused ? 'border-link' : error ? 'border-danger' : 'border-outline'}`;
}

function FieldError({ id, text }: { id: string | undefined; text: string }): ReactElement {
  const isCramped = useIsCramped();
  useAnnouncement(text);
  return (
    <View id={id} role="alert" aria-live="assertive" className={isCramped ? 'gap-1' : 'flex-row items-start gap-1.5'}>
      <View className="pt-0.5">
        <Icon name="alert-circle" size={isCramped ? 28 : 18} colour="danger" />
      </View>
      <Text variant="label" colour="danger">
        {text}
      </Text>
    </View>
  );
}

interface FieldFrameProps extends Labelled {
  errorId?: string;
  /** For a tall control, below which the error would be out of sight. */
  isErrorFirst?: boolean;
  children: ReactNode;
}

/** The label above a control, and its error below. */
export function FieldFrame({
  label,
  aside,
  hint,
  error,
  isLabelHidden,
  errorId,
  isErrorFirst,
  children,
}: FieldFrameProps): ReactElement {
  const problem = error ? <FieldError id={errorId} text={error} /> : null;
  return (
    <View className="max-w-full gap-1.5">
      {!isLabelHidden && (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong">{label}</Text>
          {aside ? (
            <Text variant="small" colour="muted">
              {aside}
            </Text>
          ) : null}
        </View>
      )}
      {isErrorFirst && problem}
      {children}
      {!isErrorFirst && problem}
      {hint && !error ? (
        <Text variant="small" colour="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
