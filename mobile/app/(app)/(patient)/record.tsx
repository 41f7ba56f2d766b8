import { memo } from 'react';

import { RecordScreen } from '@/components/vitals/record-screen';

export default memo(RecordScreen);
