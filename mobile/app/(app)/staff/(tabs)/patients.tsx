import { memo } from 'react';

import { PatientsScreen } from '@/components/staff/patients-screen';

export default memo(PatientsScreen);
