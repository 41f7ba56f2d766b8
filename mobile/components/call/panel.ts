import type { Visit } from '@telehf/domain/visits/schemas';
import { createContext, type ReactNode } from 'react';

/** The staff's navigator supplies the panel, which keeps it out of a patient's download. */
export const CallPanelContext = createContext<(visit: Visit, isDesk: boolean) => ReactNode>(() => null);
