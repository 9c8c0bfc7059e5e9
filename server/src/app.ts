import { apiRoutes, pageRoutes } from './features';
import { findAccountLogin } from './platform/auth/findLogin';
import { guardRoutes } from './platform/auth/guardRoutes';
import type { App } from './platform/http/App';
import { readBodies } from './platform/http/bodies';
import { createApp } from './platform/http/createApp';
import { serveOpenApi } from './platform/http/openApi';
import type { Services } from './platform/services';

export async function buildApp(services: Services): Promise<App> {
  const app = await createApp(services.config, services.log);
  await serveOpenApi(app);

  await app.register(async (api: App) => {
    guardRoutes(api, services);
    await readBodies(api);
    for (const routes of apiRoutes) {
      await routes(api, services);
    }
  });
  for (const routes of pageRoutes) {
    await app.register(async (pages: App) => routes(pages, services));
  }

  services.live.serve(app.server, token => findAccountLogin(services, token));
  app.addHook('preClose', done => {
    services.live.stopServing();
    done();
  });
  return app;
}
