import { Platform } from 'react-native';
import { request } from 'react-native-permissions';

import { permissions } from '../permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

it.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('takes an iOS camera that is %s as %s', async (result, outcome) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValue(result);

  expect(await permissions.request('camera')).toBe(outcome);
});

it.each([
  ['photos', 'ios'],
  ['photos', 'android'],
  ['camera', 'android'],
])('needs no permission for %s on %s', async (access, os) => {
  jest.replaceProperty(Platform, 'OS', os);
  request.mockResolvedValue('blocked');

  expect(await permissions.request(access)).toBe('granted');
});
