import { memo } from 'react';

import { HistoryScreen } from '@/components/vitals/history-screen';

export default memo(HistoryScreen);
