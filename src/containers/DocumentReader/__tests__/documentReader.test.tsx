import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createAccount } from '../../../../e2e/app/support/accounts';
import { fillIn, tap } from '../../../../e2e/app/support/actions';
import {
  openMailedLink,
  recipient,
  sendDocument,
} from '../../../../e2e/app/support/documents';
import { launchApp } from '../../../../e2e/app/support/launchApp';
import { useServer } from '../../../../e2e/app/support/server';
import {
  layOutReader,
  performAction,
} from '../../../components/pages/__tests__/support/pageGestures';
import {
  cachedPages,
  findPrintedPage,
} from '../../../components/pages/__tests__/support/shownPages';

const server = useServer();

afterEach(() =>
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false),
);

/** Shows the detail of a document that the first of its recipients has signed. */
async function openDetail(recipients = [recipient()]) {
  const account = await createAccount(server);
  const { id } = await sendDocument(server, account, { recipients });
  await (await openMailedLink(server, recipients[0])).sign();
  await server.idle();

  const app = await launchApp(server, { account });
  const openLink = () =>
    act(() => app.script.openLink(`paraph://open/documents/${id}`));
  await openLink();
  await screen.findByRole('button', { name: 'Read document' });
  return { app, account, openLink };
}

it('shows what has been signed so far', async () => {
  await openDetail([recipient(), recipient({ name: 'Example Landlord' })]);

  await tap('Read document');

  expect(await screen.findAllByLabelText(/^Signed as /)).toHaveLength(1);
});

it('opens a completed document offline once it has been read', async () => {
  const { app, account, openLink } = await openDetail();
  await tap('Read document');
  await waitFor(async () => expect(await cachedPages(app, account)).toBe(2));

  await act(() => app.network.goOffline());
  await app.restart();
  await openLink();
  await tap('Read document');

  expect(await findPrintedPage(1)).toHaveLength(1);
  expect(screen.getByLabelText('Signed as Example Tenant')).toBeOnTheScreen();
});

it('loads a page that was missing offline when the network returns', async () => {
  const { app } = await openDetail();
  await act(() => app.network.goOffline());
  await tap('Read document');
  await screen.findByText('Page 1 is not on this phone yet');

  await act(() => app.network.restore());

  expect(await findPrintedPage(1)).toHaveLength(1);
});

it("gives a screen reader the page's text", async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await openDetail();

  await tap('Read document');

  expect(
    await screen.findByLabelText(/^Page 1\. Residential Lease/),
  ).toBeOnTheScreen();
});

it('says which pages there are when a jump goes past the last', async () => {
  await openDetail();
  await tap('Read document');

  await tap('Go to page');
  await fillIn('Page number', '3');
  await tap('Go');

  expect(screen.getByText('Enter a page from 1 to 2.')).toBeOnTheScreen();
});

it('lets a screen reader turn the page', async () => {
  await openDetail();
  await tap('Read document');
  await layOutReader();

  await performAction(screen.getByLabelText('Go to page'), 'next');

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
});
