import { memo } from 'react';

import { VisitsScreen } from '@/components/visits/visits-screen';

export default memo(VisitsScreen);
