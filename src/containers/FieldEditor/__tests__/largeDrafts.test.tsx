import { MAX_FIELDS } from '@paraph/domain/limits';
import { centreOf } from '@paraph/domain/rules/fieldGeometry';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { fillIn, tap } from '../../../../e2e/app/support/actions';
import { field, recipient } from '../../../../e2e/app/support/documents';
import { useServer } from '../../../../e2e/app/support/server';
import {
  pointOf,
  startDrag,
} from '../../../components/pages/__tests__/support/pageGestures';
import {
  cachedPages,
  findPrintedPage,
} from '../../../components/pages/__tests__/support/shownPages';
import * as face from '../components/FieldFace';
import * as workspace from '../components/Workspace';
import { fieldsOnScreen, openEditor } from './support/openEditor';
import { placeField } from './support/placeField';

const server = useServer();

// Both still render for real. They are wrapped only to be counted.
const { Workspace } = workspace;
const onCommit = jest.fn();
const fieldRenders = jest.spyOn(face, 'FieldFace');
jest.spyOn(workspace, 'Workspace').mockImplementation(props => (
  <Profiler id='editor' onRender={onCommit}>
    <Workspace {...props} />
  </Profiler>
));

const gridBox = index => ({
  x: (index % 10) / 10,
  y: Math.floor(index / 10) / 40,
  w: 0.08,
  h: 0.02,
});

function openFilled({ pages, perPage }) {
  const tenant = recipient();
  const fields = Array.from({ length: pages * perPage }, (_, index) =>
    field(tenant, {
      page: 1 + Math.floor(index / perPage),
      ...gridBox(index % perPage),
    }),
  );
  return openEditor(server, { pages, fields, recipients: [tenant] });
}

describe('dragging a field among 200', () => {
  let finger;

  beforeEach(async () => {
    await openFilled({ pages: 1, perPage: 200 });
    await tap('Dismiss suggestions');
    await findPrintedPage(1);
    expect(onCommit).toHaveBeenCalled();
    onCommit.mockClear();
    fieldRenders.mockClear();

    finger = await startDrag(
      pointOf(centreOf(gridBox(0))),
      pointOf({ x: 0.04, y: 0.76 }),
    );
  });

  it('renders nothing while the field follows the finger', () => {
    expect(parseFloat(getAnimatedStyle(fieldsOnScreen()[0]).top)).toBeCloseTo(
      75,
    );
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('renders that one field on release, and none on saving', async () => {
    await finger.lift();
    await screen.findByText('Saved');

    expect(fieldRenders).toHaveBeenCalledTimes(1);
  });
});

it('mounts no more for 500 pages and 2,000 fields than for 20 pages', async () => {
  async function mountedAtPage10(pages) {
    await openFilled({ pages, perPage: 4 });
    await tap('Go to page');
    await fillIn('Page number', '10');
    await tap('Go');
    await findPrintedPage(10);
    const mounted = {
      pages: screen.getAllByTestId(/^page-\d+$/).length,
      fields: fieldsOnScreen().length,
      thumbnails: screen.getAllByLabelText(/^Page \d+, with/).length,
    };
    await screen.unmount();
    return mounted;
  }

  const short = await mountedAtPage10(20);

  expect(short).toMatchObject({ pages: 3, fields: 12 });
  expect(await mountedAtPage10(500)).toEqual(short);
});

it('refuses a field past the limit, and says what the limit is', async () => {
  await openFilled({ pages: 500, perPage: MAX_FIELDS / 500 });

  await placeField('Checkbox');

  expect(
    await screen.findByText('A document can have at most 5000 fields.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('shows a page offline that was never looked at online', async () => {
  const { app, account } = await openFilled({ pages: 12, perPage: 1 });
  await waitFor(async () => expect(await cachedPages(app, account)).toBe(12));
  await act(() => app.network.goOffline());

  await tap('Go to page');
  await tap('Last page');

  expect(await findPrintedPage(12)).toHaveLength(1);
});
