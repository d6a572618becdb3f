import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/render_app';
import {
  pressByLabel,
  pressByText,
  pressElement,
} from '../support/screen_actions';

async function openSetting(label) {
  const app = await renderApp();
  await pressByLabel('Settings');
  await pressByText(label);
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('applies a language at once', async () => {
  await openSetting('Language');

  await pressElement(await screen.findByText('한국어'));

  expect(screen.getByText('기본 테마')).toBeOnTheScreen();
});

it('gives new notes the chosen default theme', async () => {
  const {store} = await openSetting('Default theme');

  await pressElement(await screen.findByLabelText('Kraft'));

  expect(store.settings.defaultTheme.id).toBe('kraft');
});

it('refuses a locked default theme', async () => {
  const {store} = await openSetting('Default theme');

  await pressElement(await screen.findByLabelText('Hanji, Locked'));

  expect(store.settings.defaultThemeId).toBe('classic');
});

it('reports a setting that could not be stored', async () => {
  const {storage, toast} = await openSetting('Default theme');
  storage.writeError = new Error('ENOSPC');

  await pressElement(await screen.findByLabelText('Kraft'));

  expect(toast.messages).toEqual([expect.stringContaining('aren’t saved')]);
});

it('shows the licence of the fonts', async () => {
  await openSetting('Licences');

  await pressByText('OFL-1.1');

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
