import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { createPortal, flushSync } from 'react-dom';

import { Button } from './button';
import type { PrintButtonProps } from './print-button-props';

export function PrintButton({ makeSheet, ...button }: PrintButtonProps): ReactElement {
  // A phone's browser draws the page after `print` has returned, so the sheet stays until its screen is left.
  const [sheet, setSheet] = useState<ReactNode>();
  useFocusEffect(useCallback(() => () => setSheet(undefined), []));

  async function print(): Promise<void> {
    const made = await makeSheet();
    flushSync(() => setSheet(made));
    if (made) window.print();
  }

  return (
    <>
      <Button {...button} icon="printer" onPress={print} />
      {sheet ? createPortal(<div className="printout">{sheet}</div>, document.body) : null}
    </>
  );
}
