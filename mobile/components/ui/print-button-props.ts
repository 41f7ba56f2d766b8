import type { ReactNode } from 'react';

import type { ButtonProps } from './button';

export interface PrintButtonProps extends Pick<ButtonProps, 'label' | 'kind' | 'className' | 'disabled' | 'isBusy'> {
  /** What goes on paper, black on white: plain HTML and SVG elements, sized in points and millimetres. Nothing prints without it. */
  makeSheet(): ReactNode | Promise<ReactNode>;
}
