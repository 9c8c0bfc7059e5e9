// Vitest runs this once, before the first browser test.
export { buildWebPages as setup } from '../../../dev/webPages';
