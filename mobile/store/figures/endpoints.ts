import { FIGURE_ROUTES } from '@telehf/domain/figures/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';

export const { useFiguresQuery } = defineEndpoints(({ query }) => ({ figures: query(FIGURE_ROUTES.readFigures) }));
