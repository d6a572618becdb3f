import {PixelRatio, Platform} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';

import {imageCapture} from '../../src/services/image_capture';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

const NATIVE_LOCATION = Platform.select({
  ios: '/tmp/a.png',
  android: 'file:///tmp/a.png',
});

function captureView() {
  return imageCapture.captureView(
    {current: {}},
    {format: 'png', width: 300, height: 150, scale: 2},
  );
}

beforeEach(() => {
  captureRef.mockResolvedValue(NATIVE_LOCATION);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
});

it('requests the size in the unit of the platform', async () => {
  await captureView();

  expect(captureRef.mock.lastCall[1]).toMatchObject(
    Platform.select({
      ios: {width: 200, height: 100},
      android: {width: 600, height: 300},
    }),
  );
});

it('returns a file URI', async () => {
  expect(await captureView()).toBe('file:///tmp/a.png');
});

it('releases the location that the library returned', async () => {
  imageCapture.releaseCapture(await captureView());

  expect(releaseCapture).toHaveBeenCalledWith(NATIVE_LOCATION);
});
