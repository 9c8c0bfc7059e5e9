import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { fillIn, tap } from '../../../../e2e/app/support/actions';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';
import { inviteToTeam, makeTeam } from '../../../../e2e/app/support/tracking';

const server = useServer();

async function openTeam(account) {
  await launchApp(server, { account });
  await tap('Settings');
  await tap('Team');
}

it('gives whoever creates a team its tab under Documents', async () => {
  await openTeam(await createAccount(server));

  await tap('Create a team');
  await fillIn('Name', 'Example Lettings');
  await tap('Create team');
  await screen.findByText('1 member');

  await tap('Back');
  await tap('Documents');
  expect(await screen.findByRole('button', { name: 'Team' })).toBeVisible();
});

it('mails an invitation', async () => {
  const { admin } = await makeTeam(server);
  await openTeam(admin);

  await tap('Invite someone');
  await fillIn('Email', 'Colleague@Example.com');
  await tap('Send invitation');

  await screen.findByText('colleague@example.com');
  expect((await server.nextMail('colleague@example.com')).text).toContain(
    'Example Lettings',
  );
});

it('cancels an invitation', async () => {
  const { admin, member } = await inviteToTeam(server);
  await openTeam(admin);

  await tap(`Cancel the invitation to ${member.email}`);

  await screen.findByText('Invitation cancelled');
  expect((await member.get('/team')).invites).toEqual([]);
});

it('joins a team by its invitation', async () => {
  const { member } = await inviteToTeam(server);
  await openTeam(member);

  await tap('Join team');

  expect(await screen.findByText('2 members')).toBeVisible();
});

it('offers a member nothing to manage', async () => {
  const { member } = await makeTeam(server);

  await openTeam(member);

  await screen.findByText('2 members');
  expect(
    screen.queryAllByRole('button', { name: /^(Manage|Invite|Rename)/ }),
  ).toEqual([]);
});

it('makes a member an admin', async () => {
  const { admin, member } = await makeTeam(server);
  await openTeam(admin);

  await tap('Manage Example Member');
  await tap('Admin', 'radio');
  await tap('Save role');

  await waitFor(async () =>
    expect((await member.get('/me')).role).toBe('admin'),
  );
});

it('removes a member', async () => {
  const { admin } = await makeTeam(server);
  await openTeam(admin);

  await tap('Manage Example Member');
  await tap('Remove from team');
  await tap('Remove');

  expect(await screen.findByText('1 member')).toBeVisible();
});

it('tells the last admin why they cannot leave', async () => {
  const { admin } = await makeTeam(server);
  await openTeam(admin);

  await tap('Leave team');
  await tap('Leave');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Make another member an admin first/,
  );
});
