import type { Config } from '../platform/config';
import type { App } from '../platform/http/App';

const ANDROID_PACKAGE = 'app.paraph.mobile';
const MAILED_LINKS = ['/open/*', '/sign/*'];

/** The files by which iOS and Android let the app open this server's links. */
export function appLinkRoutes(
  app: App,
  { iosAppId, androidCertFingerprints }: Config,
): void {
  if (iosAppId) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: {
        details: [
          {
            appIDs: [iosAppId],
            components: MAILED_LINKS.map(pattern => ({ '/': pattern })),
          },
        ],
      },
    }));
  }

  if (androidCertFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ]);
  }
}
