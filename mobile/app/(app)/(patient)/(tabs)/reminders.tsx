import { memo } from 'react';

import { RemindersScreen } from '@/components/reminders/reminders-screen';

export default memo(RemindersScreen);
