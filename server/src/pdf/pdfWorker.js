// A worker thread does not inherit the TypeScript loader, so this entry starts
// its own. The build bundles worker.ts under this file's name instead.
import { register } from 'tsx/esm/api';

register();

export default (await import('./worker.ts')).default;
