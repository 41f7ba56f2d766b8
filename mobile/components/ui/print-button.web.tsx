import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { createPortal, flushSync } from 'react-dom';

import { Button } from './button';
import type { PrintButtonProps } from './print-button-props';

export function PrintButton({ children, ...button }: PrintButtonProps): ReactElement {
  // A phone's browser draws the page after `print` has returned, so the sheet stays until its screen is left.
  const [isOnPage, setOnPage] = useState(false);
  useFocusEffect(useCallback(() => () => setOnPage(false), []));

  function print(): void {
    flushSync(() => setOnPage(true));
    window.print();
  }

  return (
    <>
      <Button {...button} icon="printer" onPress={print} />
      {isOnPage && createPortal(<div className="printout">{children}</div>, document.body)}
    </>
  );
}
