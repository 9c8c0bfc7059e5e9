export const TEST_PASSWORD = 'paraph-demo';

/** The accounts that `npm run dev` makes. */
export const logins = {
  landlord: {
    name: 'Example Landlord',
    email: 'landlord@example.com',
    note: 'a team admin, with documents and a template',
  },
  agent: {
    name: 'Example Agent',
    email: 'agent@example.com',
    note: 'a member of that team',
  },
  newcomer: {
    name: 'Example Newcomer',
    email: 'newcomer@example.com',
    note: 'an empty account',
  },
};

/** People with no account, who sign by the links in their mails. */
export const guests = {
  tenant: { name: 'Example Tenant', email: 'tenant@example.com' },
  flatmate: { name: 'Example Flatmate', email: 'flatmate@example.com' },
  guarantor: { name: 'Example Guarantor', email: 'guarantor@example.com' },
  contractor: { name: 'Example Contractor', email: 'contractor@example.com' },
  visitor: { name: 'Example Visitor', email: 'visitor@example.com' },
  longNamed: {
    name: 'Example Person With a Remarkably Long Family Name',
    email: 'person.with.a.remarkably.long.address@example.com',
  },
};
