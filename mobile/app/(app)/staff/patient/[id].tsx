import { memo } from 'react';

import { PatientScreen } from '@/components/staff/patient-screen';

export default memo(PatientScreen);
