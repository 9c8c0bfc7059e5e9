/** The settings that a running server reads. */
export interface Config {
  host: string;
  port: number;
  /** The start of every mailed link, with no slash at its end. */
  publicUrl: string;
  appSecret: string;
  databaseUrl: string;
  databasePoolSize: number;
  /** Addresses and ranges whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  rateLimitScale: number;
  /** Whether this server starts the recurring jobs when they are due. */
  runsSchedule: boolean;
  allowsPrivateWebhooks: boolean;
  tsaUrl: string | null;
  /** Where the built web pages are. */
  webDir: string;
  // These let a phone open mailed links straight in the app.
  iosAppId: string | null;
  androidCertFingerprints: string[];
}
