import { config } from 'zod';

// Zod would compile its schemas with eval, which the website's content policy forbids.
config({ jitless: true });
