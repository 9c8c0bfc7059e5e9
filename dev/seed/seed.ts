import { earlier } from '@paraph/domain/rules/time';
import type { TeamOverview } from '@paraph/domain/schemas/teams';
import { randomUUID } from 'node:crypto';

import { type Account, bodyOf, signUp } from '../accounts';
import { logins, TEST_PASSWORD } from './people';
import { playSample, type Stage } from './playSample';
import { samples } from './samples';
import { uploadContract } from './uploadContract';

/** Makes the test logins and their documents, with the clock set back for a past. */
export async function seed(stage: Stage): Promise<void> {
  const goBack = (days: number): void =>
    stage.clock.set(earlier(new Date(), { days }));
  const password = TEST_PASSWORD;

  goBack(30);
  const accounts = {
    landlord: await signUp(stage, { ...logins.landlord, password }),
    agent: await signUp(stage, { ...logins.agent, password }),
    newcomer: await signUp(stage, { ...logins.newcomer, password }),
  };
  await formTeam(accounts.landlord, accounts.agent);
  await saveLeaseTemplate(accounts.landlord);

  for (const sample of samples) {
    goBack(sample.daysAgo);
    await playSample(stage, accounts[sample.sender], sample);
  }
  goBack(0);
}

async function formTeam(admin: Account, member: Account): Promise<void> {
  await bodyOf(admin.post('/team', { name: 'Example Lettings' }));
  await bodyOf(admin.post('/team/invites', { email: member.email }));
  const { invites } = await bodyOf(member.get<TeamOverview>('/team'));
  await bodyOf(member.post(`/team/invites/${invites[0]?.id}/accept`));
}

async function saveLeaseTemplate(owner: Account): Promise<void> {
  const title = 'Residential Lease';
  const parties = ['Tenant', 'Landlord'];
  const { fileId, fields } = await uploadContract(owner, {
    title,
    pages: 4,
    parties,
  });

  await bodyOf(
    owner.put(`/templates/${randomUUID()}`, {
      title,
      fileId,
      enforceOrder: true,
      roles: parties.map((name, index) => ({
        name,
        role: 'signer',
        order: index + 1,
      })),
      fields: fields.map(field => ({ ...field, roleIndex: field.party - 1 })),
    }),
  );
}
