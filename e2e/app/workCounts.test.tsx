// How much work the app does, as counts that hold on any machine.
import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Profiler } from 'react';

import * as pagedList from '../../src/components/PagedList';
import * as routes from '../../src/routes/Routes';
import { createAccount } from './support/accounts';
import { tap } from './support/actions';
import { sendDocument } from './support/documents';
import { launchApp } from './support/launchApp';
import { useServer } from './support/server';

const server = useServer();

// These still do their work for real. They are wrapped only to be counted.
const { Routes } = routes;
const { PagedList } = pagedList;
const requests = jest.spyOn(axios, 'request');
const onCommit = jest.fn();
jest.spyOn(routes, 'Routes').mockImplementation(() => (
  <Profiler id='app' onRender={onCommit}>
    <Routes />
  </Profiler>
));

const findLeases = () => screen.findAllByRole('button', { name: 'Lease' });
let account;

beforeAll(async () => {
  account = await createAccount(server);
  await sendDocument(server, account, { title: 'Lease' });
});

describe('starting the app again', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchApp(server, { account });
    await findLeases();
    requests.mockClear();
    onCommit.mockClear();
  });

  it('asks for four things, once each', async () => {
    await phone.restart();
    await waitFor(() => expect(requests.mock.calls.length).toBeGreaterThan(3));
    await waitFor(() => Promise.all(requests.mock.results.map(it => it.value)));

    expect(
      requests.mock.calls
        .map(([{ url }]) => url.replace(phone.network.url, ''))
        .sort(),
    ).toEqual(['/auth/refresh', '/dashboard', '/documents', '/me']);
  });

  it('shows the Dashboard within a few renders, before any reply', async () => {
    // Every other request waits for the first, which gets the access token.
    let hangUp;
    requests.mockReturnValueOnce(new Promise((_, reject) => (hangUp = reject)));

    await phone.restart();
    await findLeases();

    expect(requests).toHaveBeenCalledTimes(1);
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(6);
    await act(async () => hangUp(new Error('No reply came.')));
  });
});

it('mounts no more rows of 10,000 than of 20', async () => {
  async function rowsMountedOf(length) {
    const repeated = ([row]) =>
      Array.from({ length }, (_, id) => ({ ...row, id: String(id) }));
    jest
      .spyOn(pagedList, 'PagedList')
      .mockImplementation(({ items, ...props }) => (
        <PagedList {...props} items={items && repeated(items)} />
      ));
    await launchApp(server, { account });
    await tap('Documents');
    await screen.findByTestId('paged-list');
    return (await findLeases()).length;
  }

  const few = await rowsMountedOf(20);

  expect(await rowsMountedOf(10_000)).toBe(few);
});
