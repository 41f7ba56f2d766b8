import { memo } from 'react';

import { TodayScreen } from '@/components/patient/today-screen';

export default memo(TodayScreen);
