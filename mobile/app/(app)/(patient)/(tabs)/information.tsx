import { memo } from 'react';

import { InformationScreen } from '@/components/information/information-screen';

export default memo(InformationScreen);
