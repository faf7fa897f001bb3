import { z } from 'zod';
import { defineRoute } from './route';

export const getHealth = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Whether this process can reach the database. If not, the answer is 503.',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});
