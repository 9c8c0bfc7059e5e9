import { NativeModules } from 'react-native';
import { Config } from 'react-native-config';

import { readConfig } from '../config';

jest.mock('react-native-config', () => ({ Config: {} }));
jest.mock('react-native-localize', () => ({ getTimeZone: () => 'UTC' }));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '0.1.0',
  getModel: () => 'iPhone 15',
  getSystemName: () => 'iOS',
  getSystemVersion: () => '18.2',
}));

function configWith({ scriptURL = 'file:///main.jsbundle', ...settings }) {
  Object.assign(Config, { SERVER_HOST: '', DEV_SERVER_PORT: '' }, settings);
  NativeModules.SourceCode.getConstants = () => ({ scriptURL });
  return readConfig();
}

it('calls the configured server over https', () => {
  const { apiUrl } = configWith({ SERVER_HOST: 'sign.example.com' });

  expect(apiUrl).toBe('https://sign.example.com');
});

it.each([
  ['a simulator', 'localhost'],
  ['an emulator', '10.0.2.2'],
  ['an iPhone', '192.168.1.20'],
])('finds the dev server beside Metro from %s', (_device, host) => {
  const scriptURL = `http://${host}:8081/index.bundle?dev=true`;

  expect(configWith({ scriptURL }).apiUrl).toBe(`http://${host}:3000`);
});

it('follows a dev server to another port', () => {
  const { apiUrl } = configWith({ DEV_SERVER_PORT: '4000' });

  expect(apiUrl).toBe('http://localhost:4000');
});

it('names the phone by its model and system', () => {
  expect(configWith({}).deviceName).toBe('iPhone 15, iOS 18.2');
});
