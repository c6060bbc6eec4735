// Loaded with `node --import`. SWC, because Nest needs decorator metadata.
import {resolve} from 'node:path';
import {register} from 'node:module';
import {pathToFileURL} from 'node:url';

process.env.SWC_NODE_PROJECT = resolve('server/tsconfig.json');
register('@swc-node/register/esm', pathToFileURL('./'));
