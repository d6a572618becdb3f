import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';

import {secureStorage} from '../../src/services/secure_storage';

jest.mock('react-native-sensitive-info', () => ({
  deleteItem: jest.fn(),
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

const OPTIONS = {service: 'app.paperpin', accessControl: 'none'};

it('stores a value without biometric protection', async () => {
  await secureStorage.setItem('token', 'abc');

  expect(setItem).toHaveBeenCalledWith('token', 'abc', OPTIONS);
});

it.each([
  [{key: 'token', value: 'abc'}, 'abc'],
  [null, null],
])('reads the item %j as %j', async (item, expected) => {
  getItem.mockResolvedValue(item);

  expect(await secureStorage.getItem('token')).toBe(expected);
});

it('removes a value from the same service', async () => {
  await secureStorage.removeItem('token');

  expect(deleteItem).toHaveBeenCalledWith('token', OPTIONS);
});
