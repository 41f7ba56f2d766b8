import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { useAnnouncement } from './notice';
import { Text } from './text';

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

export function boxClass(error: string | undefined, isFocused = false): string {
  return `border-2 bg-surface ${isFocused ? 'border-link' : error ? 'border-danger' : 'border-outline'}`;
}

/** The label above a control, and its error below. */
export function FieldFrame({
  label,
  aside,
  hint,
  error,
  isLabelHidden,
  errorId,
  children,
}: Labelled & { errorId?: string; children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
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
      {children}
      {error ? (
        <View id={errorId} role="alert" aria-live="assertive" className="flex-row items-start gap-1.5">
          <View className="pt-0.5">
            <Icon name="alert-circle" size={18} colour="danger" />
          </View>
          <Text variant="label" colour="danger">
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text variant="small" colour="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
