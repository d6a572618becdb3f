import {DeviceEventEmitter, NativeModules} from 'react-native';

import {createBilling} from '../../src/services/billing';

beforeEach(() => {
  NativeModules.PaperpinBilling = {addListener() {}, removeListeners() {}};
});

it.each(['getPrice', 'buy', 'queryPurchase', 'restore'])(
  '%s resolves to the native reply for the Premium product',
  async method => {
    NativeModules.PaperpinBilling[method] = async productId => ({productId});

    expect(await createBilling()[method]()).toEqual({
      productId: 'app.paperpin.premium',
    });
  },
);

it('reports changed purchases', () => {
  const listener = jest.fn();
  createBilling().addPurchaseListener(listener);

  DeviceEventEmitter.emit('purchasesChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops reporting to a removed listener', () => {
  const listener = jest.fn();
  const removeListener = createBilling().addPurchaseListener(listener);
  removeListener();

  DeviceEventEmitter.emit('purchasesChanged');

  expect(listener).not.toHaveBeenCalled();
});
