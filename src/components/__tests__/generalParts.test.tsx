import { NavigationContainer } from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import '../../i18n';
import { fillIn, tap } from '../../../e2e/app/support/actions';
import { Button } from '../Button';
import { CodeInput } from '../CodeInput';
import { ConfirmSheet } from '../ConfirmSheet';
import { Dropdown } from '../Dropdown';
import { Input } from '../Input';
import { Loaded } from '../Loaded';
import { ReasonSheet } from '../ReasonSheet';
import { Sheet } from '../Sheet';
import { SheetProvider } from '../SheetProvider';
import { Text } from '../Text';
import { ToastHost } from '../ToastHost';

it('takes no press on a busy button', async () => {
  const onPress = jest.fn();
  await render(<Button label='Send' busy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('keeps only the digits of a pasted code', async () => {
  const onChangeText = jest.fn();
  await render(<CodeInput label='Code' value='' onChangeText={onChangeText} />);

  await fillIn('Code', 'Code: 123 456 ');

  expect(onChangeText).toHaveBeenCalledWith('123456');
});

it('hides a password until it is asked for', async () => {
  await render(<Input kind='password' label='Password' />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await tap('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('lets a screen reader swipe to a dropdown’s next option', async () => {
  const options = ['Monthly', 'Yearly'].map(value => ({ value, label: value }));
  const onChange = jest.fn();
  await render(
    <Dropdown
      label='Term'
      options={options}
      value='Monthly'
      onChange={onChange}
    />,
  );

  await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(onChange).toHaveBeenCalledWith('Yearly');
});

describe('Sheet', () => {
  const app = (visible, onClose = () => {}) => (
    <NavigationContainer>
      <SheetProvider>
        <Text>Behind</Text>
        <Sheet visible={visible} title='Sort' onClose={onClose}>
          <Text>Inside</Text>
        </Sheet>
      </SheetProvider>
    </NavigationContainer>
  );

  it('takes Android’s back button for itself', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await render(app(true, onClose));
    const [, newestHandler] = listen.mock.lastCall;

    const wasHandled = await act(newestHandler);

    expect(wasHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps a screen reader from what is behind it only while it is open', async () => {
    await render(app(true));
    expect(screen.queryByText('Behind')).toBeNull();

    await screen.rerender(app(false));

    expect(screen.getByText('Behind')).toBeVisible();
  });
});

it('gives a sheet none of the state of the one that it replaces', async () => {
  const app = open => (
    <NavigationContainer>
      <SheetProvider>
        {['Revoke', 'Decline'].map(name => (
          <ReasonSheet
            key={name}
            visible={open === name}
            title={name}
            body=''
            confirmLabel={name}
            onClose={() => {}}
            onConfirm={() => {}}
          />
        ))}
      </SheetProvider>
    </NavigationContainer>
  );
  await render(app(null));
  await screen.rerender(app('Revoke'));
  await fillIn('Reason', 'Wrong flat');

  await screen.rerender(app('Decline'));

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});

it('shows a refusal that comes after its sheet was closed', async () => {
  let refuse;
  const app = visible => (
    <NavigationContainer>
      <SheetProvider>
        <ConfirmSheet
          visible={visible}
          title='Leave?'
          body=''
          confirmLabel='Leave'
          onClose={() => {}}
          onConfirm={() => new Promise((_resolve, reject) => (refuse = reject))}
        />
      </SheetProvider>
      <ToastHost />
    </NavigationContainer>
  );
  await render(app(true));
  await tap('Leave');
  await screen.rerender(app(false));

  await act(() =>
    refuse({ status: 409, code: 'refused', message: 'Not now.' }),
  );

  expect(await screen.findByText('Not now.')).toBeOnTheScreen();
});

describe('Loaded', () => {
  const failure = status => ({ status, code: 'failed', message: 'It failed.' });
  const show = query =>
    render(
      <Loaded query={{ isFetching: false, refetch: () => {}, ...query }}>
        {data => <Text>{data}</Text>}
      </Loaded>,
    );

  it('keeps saved data when no reply comes', async () => {
    await show({ currentData: 'Saved', error: failure(null) });

    expect(screen.getByText('Saved')).toBeVisible();
  });

  it('drops saved data that the server no longer shows the user', async () => {
    await show({ currentData: 'Saved', error: failure(404) });

    expect(screen.queryByText('Saved')).toBeNull();
    expect(screen.getByText('It failed.')).toBeVisible();
  });

  it('offers another try when there is nothing to show', async () => {
    const refetch = jest.fn();
    await show({ error: failure(500), refetch });

    await tap('Try again');

    expect(refetch).toHaveBeenCalledTimes(1);
  });
});
