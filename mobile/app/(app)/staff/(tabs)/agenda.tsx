import { memo } from 'react';

import { AgendaScreen } from '@/components/visits/agenda-screen';

export default memo(AgendaScreen);
