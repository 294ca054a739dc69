import { createRequire } from 'node:module';
// The type import also makes tsc copy the file into dist/. A JSON import proper is experimental in Node 20.
import type specification from '../../openapi.json';

const requireModule = createRequire(import.meta.url);

export const API_SPECIFICATION_PATH = requireModule.resolve('../../openapi.json');
export const API_SPECIFICATION: typeof specification = requireModule(API_SPECIFICATION_PATH);
