import { serve } from '@hono/node-server';
import { parseArgs } from 'node:util';

import { createAiStandIn } from './createAiStandIn';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8001' } } }).values;

serve({ fetch: createAiStandIn().fetch, hostname: '127.0.0.1', port: Number(port) }, () =>
  console.log(`AI stand-in: http://127.0.0.1:${port}`),
);
