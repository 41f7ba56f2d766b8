import { SECOND } from '@telehf/domain/time';

import { fetchedScreen } from '@/components/ui/fetched-screen';

const fetchBundle = (): Promise<typeof import('./call-bundle')> => import('./call-bundle');

// After the start, but ahead of a call, by when a new release may have replaced the file. A screen tries again.
setTimeout(() => void fetchBundle().catch(() => undefined), 20 * SECOND);

export const CallScreen = fetchedScreen(fetchBundle, 'CallScreen');
export const CallTestScreen = fetchedScreen(fetchBundle, 'CallTestScreen');
