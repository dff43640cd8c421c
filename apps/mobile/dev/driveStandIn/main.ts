import { parseArgs } from 'node:util';

import { serve } from '@hono/node-server';

import { createDriveStandIn } from './createDriveStandIn';

const { values } = parseArgs({ options: { port: { type: 'string' } } });
if (!values.port) throw new Error('The --port option is required');

serve(
  { fetch: createDriveStandIn().fetch, hostname: '127.0.0.1', port: Number(values.port) },
  ({ port }) => console.log(`Drive stand-in: http://127.0.0.1:${port}`),
);
