/** Turns any answer that differs from its route's `response` schema into a 500, and prints why. */
export const holdToDocument = (app) =>
  app.addHook('onSend', async ({ method, routeOptions: { url, schema } }, { statusCode }, payload) => {
    if (statusCode >= 400 || method === 'HEAD' || !url?.startsWith('/api/v1/')) return;
    try {
      const documented = schema.response[statusCode];
      if (!documented) throw new Error(`${statusCode} is not documented`);
      documented.parse?.(JSON.parse(payload ?? 'null'));
    } catch (error) {
      console.error(`${method} ${url} differs from the OpenAPI document: ${error.message}`);
      throw error;
    }
  });
