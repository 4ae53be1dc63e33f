import { z } from 'zod';

// The page's content policy forbids `eval`, which zod would otherwise try when it builds a schema.
z.config({ jitless: true });
