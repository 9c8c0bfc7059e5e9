import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from './accounts';

const nameOf = control =>
  control.props.accessibilityLabel ?? control.props['aria-label'];

/** Waits until the rows whose titles match are exactly these, in order. */
export function expectRows(pattern, titles) {
  return waitFor(() =>
    expect(
      screen.queryAllByRole('button', { name: pattern }).map(nameOf),
    ).toEqual(titles),
  );
}

/** Every button of the document's screen, apart from the ways out of it. */
export function offeredActions() {
  return screen
    .getAllByRole('button')
    .map(nameOf)
    .filter(name => !['Back', 'Open the first page'].includes(name));
}

/** A team called Example Lettings, and someone who is invited to it. */
export async function inviteToTeam(server) {
  const admin = await createAccount(server, { name: 'Example Admin' });
  const member = await createAccount(server, { name: 'Example Member' });
  await admin.post('/team', { name: 'Example Lettings' });
  const { team } = await admin.post('/team/invites', { email: member.email });
  return { admin, member, inviteId: team.invites[0].id };
}

export async function makeTeam(server) {
  const { admin, member, inviteId } = await inviteToTeam(server);
  await member.post(`/team/invites/${inviteId}/accept`);
  return { admin, member };
}
