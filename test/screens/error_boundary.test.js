import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/render_app';
import {pressByText} from '../support/screen_actions';

async function renderCrashingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const AdBanner = jest.fn(() => {
    throw new Error('render failed');
  });
  return renderApp({AdBanner});
}

it('shows a message after a render error', async () => {
  await renderCrashingApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('returns to the Board on retry', async () => {
  const {AdBanner} = await renderCrashingApp();
  AdBanner.mockReturnValue(null);

  await pressByText('Try again');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});
