import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine } from './card';
import type { PrintButtonProps } from './print-button-props';

/** Printing is the browser's. */
export function PrintButton(_props: PrintButtonProps): ReactElement {
  const { t } = useTranslation();
  return <DetailLine icon="printer">{t('handOut.printInBrowser')}</DetailLine>;
}
