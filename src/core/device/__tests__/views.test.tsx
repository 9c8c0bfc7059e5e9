// These run the libraries' own JavaScript, down to their native views.

import { fireEvent, render, screen } from '@testing-library/react-native';

import '../../../i18n';
import { DatePicker } from '../DatePicker';
import { absolutePath } from '../files';
import { PdfPage } from '../PdfPage';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/blobUtil').blobUtil,
);

const nativeView = name =>
  screen.container.queryAll(view => view.type === name)[0];

describe('a PDF page', () => {
  async function showPage() {
    const handlers = { onLoad: jest.fn(), onError: jest.fn() };
    await render(
      <PdfPage path='cache/page.pdf' width={306} height={396} {...handlers} />,
    );
    const { props } = nativeView('RNPDFPdfView');
    const emit = message => props.onChange({ nativeEvent: { message } });
    return { ...handlers, props, emit };
  }

  it("gives the native view the file's full path", async () => {
    const { props } = await showPage();

    expect(props.path).toBe(absolutePath('cache/page.pdf'));
  });

  it('says when it has loaded', async () => {
    const { emit, onLoad } = await showPage();

    emit('loadComplete|1|612|792|[]');

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it('says when the file cannot be shown', async () => {
    const { emit, onError } = await showPage();

    emit('error|Load pdf failed.');

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

it('gives the date that the picker was turned to', async () => {
  const onConfirm = jest.fn();
  const chosen = new Date('2027-03-08T12:00:00Z');
  await render(
    <DatePicker
      visible
      date={new Date('2027-01-07T12:00:00Z')}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  await fireEvent(nativeView('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp: chosen.getTime() },
  });
  await fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith(chosen);
});
