import { writeFileSync } from 'node:fs';
import { buildOpenApi, OPENAPI_FILE } from '../server/openapi/document.js';

writeFileSync(OPENAPI_FILE, await buildOpenApi());
