import { z } from 'zod';

// Zod would compile its busiest schemas with `new Function`, which the web build's policy forbids.
z.config({ jitless: true });
