import { routes } from '../route';
import { figuresQuery, programmeFigures } from './schemas';

export const FIGURE_ROUTES = routes({
  readFigures: {
    method: 'GET',
    path: '/figures',
    roles: ['specialist', 'admin'],
    about: 'programme',
    summary: 'The programme’s figures for a period, in all and by region',
    query: figuresQuery,
    reply: programmeFigures,
  },
});
