import { subscribe } from 'node:diagnostics_channel';

/** Gathers each route of the servers that start from now on, like "GET /me". */
export function watchRoutes() {
  const routes = new Set<string>();
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify answers a HEAD with the hooks and the handler of its GET.
      for (const each of [method].flat().filter(name => name !== 'HEAD')) {
        routes.add(`${each} ${url}`);
      }
    });
  });
  return routes;
}
