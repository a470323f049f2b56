import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { openApiDocument } from './openapi/document';

writeFileSync(resolve(__dirname, '../docs/openapi.json'), JSON.stringify(openApiDocument()));
