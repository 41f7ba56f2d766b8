import type { ReactElement } from 'react';

export function useQuestionnaireCards(_now: number): ReactElement[] {
  return [];
}
