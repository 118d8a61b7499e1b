import { repliesOf } from '../openapi/replies.js';

/** Turns any answer that differs from the OpenAPI document into a 500, and prints why. */
export const holdToDocument = (app) =>
  app.addHook('onSend', async ({ method, routeOptions: { url } }, { statusCode }, payload) => {
    if (statusCode >= 400 || method === 'HEAD' || !url?.startsWith('/api/v1/')) return;
    try {
      const documented = repliesOf({ method, url })[statusCode];
      if (documented === undefined) throw new Error(`${statusCode} is not documented`);
      documented?.parse?.(JSON.parse(payload));
    } catch (error) {
      console.error(`${method} ${url} differs from the OpenAPI document: ${error.message}`);
      throw error;
    }
  });
