import * as z from 'zod';

// The content policy forbids eval. A schema compiled with it would throw, and a queue item would look damaged.
z.config({ jitless: true });
