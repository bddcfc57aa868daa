import { writeFileSync } from 'node:fs';
import { API_PAGE, apiReference } from './apiReference';

writeFileSync(API_PAGE, apiReference());
