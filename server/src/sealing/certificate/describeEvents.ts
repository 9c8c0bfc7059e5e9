import type { CertifiedEvent } from '../../pdf/seal/certificate/certificate';
import type { AuditEventRow } from '../../platform/database/tables/documents';
import { ACTION_NAMES, utcTime } from './wording';

export function describeEvents(events: AuditEventRow[]): CertifiedEvent[] {
  const lastDevices = new Map<string | null, string>();

  return withoutLaterOrigins(events).map(event => {
    const { at, action, detail, actor, actorEmail, ip, device } = event;
    // A browser's name fills three lines, so it is printed when it changes.
    const deviceText =
      lastDevices.get(actorEmail) === device ? 'same device' : device;
    if (device) {
      lastDevices.set(actorEmail, device);
    }
    return {
      time: utcTime(at),
      action: ACTION_NAMES[action],
      detail,
      actor,
      origin: [actorEmail ?? '', [ip, deviceText].filter(Boolean).join(' · ')],
    };
  });
}

/** Recipients get the trail too, and may learn only what the certificate told them. */
function withoutLaterOrigins(events: AuditEventRow[]): AuditEventRow[] {
  const completion = events.find(({ action }) => action === 'completed');

  return events.map(event =>
    completion && event.position > completion.position
      ? { ...event, ip: null, device: null }
      : event,
  );
}
