import { writeFileSync } from 'node:fs';
import { buildOpenApi, OPENAPI_FILE } from '../server/openapi/document.js';

writeFileSync(OPENAPI_FILE, `${JSON.stringify(await buildOpenApi(), null, 2)}\n`);
