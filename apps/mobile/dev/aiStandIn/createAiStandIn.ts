import { Hono } from 'hono';
import { setTimeout as sleep } from 'node:timers/promises';

import { cannedResponses } from './cannedResponses';

const DELAY_MS = 8_000;

/** Serves the four AI routes under a prefix that selects the behaviour, as in `/503/summary`. */
export function createAiStandIn(): Hono {
  const app = new Hono();
  app.get('/health', (context) => context.json({ status: 'ok' }));
  for (const [route, response] of Object.entries(cannedResponses)) {
    app.post(`/canned/${route}`, (context) => context.json(response));
    app.post(`/delay/${route}`, async (context) => context.json(await sleep(DELAY_MS, response)));
    app.post(`/503/${route}`, (context) =>
      context.json({ code: 'overloaded', detail: 'The stand-in is set to 503.' }, 503, {
        'Retry-After': '1',
      }),
    );
    app.post(`/400/${route}`, (context) =>
      context.json({ code: 'invalid_request', detail: 'The stand-in is set to 400.' }, 400),
    );
  }
  return app;
}
