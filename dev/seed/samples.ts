import type { Person } from '@paraph/domain/schemas/common';

import { guests, logins } from './people';

export interface Party {
  /** What the contract calls them. */
  part: string;
  person: Person;
  has?: 'viewed' | 'signed' | 'declined';
}

export interface Sample {
  title: string;
  message: string;
  pages: number;
  sender: keyof typeof logins;
  daysAgo: number;
  expiresInDays?: number;
  isDraft?: boolean;
  /** In signing order. */
  parties: Party[];
}

const { landlord, agent } = logins;
const { tenant, guarantor, contractor } = guests;

/** Oldest first. Between them they fill every count of the dashboard. */
export const samples: Sample[] = [
  {
    title: 'Mutual Non-Disclosure Agreement',
    message: 'This covers the plans that we will share with you.',
    pages: 2,
    sender: 'landlord',
    daysAgo: 16,
    parties: [
      { part: 'Owner', person: landlord, has: 'signed' },
      { part: 'Contractor', person: contractor, has: 'signed' },
    ],
  },
  {
    title: 'Parking Space Licence',
    message: 'Bay 7 is yours as soon as this is signed.',
    pages: 1,
    sender: 'landlord',
    daysAgo: 12,
    expiresInDays: 14,
    parties: [{ part: 'Licensee', person: tenant, has: 'viewed' }],
  },
  {
    title: 'Roof Repair Contract',
    message: 'As we discussed on site.',
    pages: 3,
    sender: 'landlord',
    daysAgo: 6,
    parties: [{ part: 'Contractor', person: contractor, has: 'declined' }],
  },
  {
    title: 'Residential Lease, Flat 4B',
    message:
      'Welcome! Please sign by Friday, so that we can hand over the keys.',
    pages: 4,
    sender: 'landlord',
    daysAgo: 2,
    parties: [
      { part: 'Tenant', person: tenant, has: 'signed' },
      { part: 'Guarantor', person: guarantor },
      { part: 'Landlord', person: landlord },
    ],
  },
  {
    title: 'Property Management Agreement',
    message: 'The terms are the same as last year.',
    pages: 3,
    sender: 'agent',
    daysAgo: 1,
    parties: [
      { part: 'Agent', person: agent, has: 'signed' },
      { part: 'Owner', person: landlord },
    ],
  },
  {
    title: 'Move-In Inventory, Flat 4B',
    message: '',
    pages: 2,
    sender: 'landlord',
    daysAgo: 0,
    isDraft: true,
    parties: [{ part: 'Tenant', person: tenant }],
  },
];
