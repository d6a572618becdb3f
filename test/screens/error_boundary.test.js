import {screen, userEvent} from '@testing-library/react-native';

import {renderApp} from '../support/render_app';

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

  await userEvent.press(screen.getByText('Try again'));

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});
