import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import '../../i18n';
import { fillIn, tap } from '../../../e2e/app/support/actions';
import { Button } from '../Button';
import { CodeInput } from '../CodeInput';
import { Input } from '../Input';
import { Loaded } from '../Loaded';
import { Sheet } from '../Sheet';
import { SheetProvider } from '../SheetProvider';
import { Text } from '../Text';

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
