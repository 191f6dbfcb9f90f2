import { writeFileSync } from 'node:fs';
import { createOpenApiJson } from './openapi/createOpenApiJson';

writeFileSync('docs/openapi.json', createOpenApiJson());
