import {
  FIGURE_COLUMNS,
  FIGURE_GROUPS,
  type FigureColumn,
  type FigureName,
  type FiguresQuery,
  type ProgrammeFigures,
} from '@telehf/domain/figures/schemas';
import { unparse } from 'papaparse';

import { formatNumber } from '@/lib/format';
import { i18n } from '@/lib/i18n';

/** Without it, Excel takes the file for another encoding than UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export function figureText(name: FigureName, value: number | null): string {
  return value === null ? '' : formatNumber(value, name === 'reading_percent' ? 1 : 0);
}

/** As a spreadsheet in the user's language expects it. No cell is taken for a formula. */
export function figuresCsv(
  figures: ProgrammeFigures,
  { from, to }: FiguresQuery,
  columns: Record<FigureColumn, string>,
): string {
  const { t } = i18n;
  const fields = [
    t('figures.figure'),
    t('figures.from'),
    t('figures.to'),
    ...FIGURE_COLUMNS.map((column) => columns[column]),
    t('figures.method'),
  ];
  const data = Object.values(FIGURE_GROUPS)
    .flat()
    .map((name) => [
      t(`figures.names.${name}`),
      from,
      to,
      ...FIGURE_COLUMNS.map((column) => figureText(name, figures[column][name])),
      t(`figures.methods.${name}`),
    ]);
  const delimiter = i18n.language === 'de' ? ';' : ',';
  return BYTE_ORDER_MARK + unparse([fields, ...data], { delimiter, escapeFormulae: true });
}
