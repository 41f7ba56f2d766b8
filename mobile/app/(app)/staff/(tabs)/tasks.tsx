import { memo } from 'react';

import { WorkListScreen } from '@/components/staff/work-list-screen';

export default memo(WorkListScreen);
