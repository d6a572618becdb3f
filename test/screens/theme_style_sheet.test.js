import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeBilling} from '../fakes/fake_billing';
import {renderEditor} from '../support/editor_driver';
import {pressByLabel} from '../support/screen_actions';

async function openSheet(buttonLabel, purchaseState = 'none') {
  const billing = createFakeBilling({purchaseState});
  const app = await renderEditor({title: 'Saturday'}, {billing});
  await pressByLabel(buttonLabel);
  await screen.findByText('Theme & Style');
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('applies a theme with its default colour', async () => {
  const {getStoredNote} = await openSheet('Theme');

  await pressByLabel('Kraft');

  expect(getStoredNote()).toMatchObject({
    themeId: 'kraft',
    colorHex: '#D2AC7C',
  });
});

it.each([
  ['Handwriting', {fontId: 'handwriting'}],
  ['Mint', {colorHex: '#BDEBD5'}],
  ['Grid', {paperPattern: 'grid'}],
  ['Tape', {attachment: 'tape'}],
])('applies the option %s', async (label, expected) => {
  const {getStoredNote} = await openSheet('Style');

  await pressByLabel(label);

  expect(getStoredNote()).toMatchObject(expected);
});

it('applies the text size', async () => {
  const {getStoredNote} = await openSheet('Style');

  await act(async () =>
    fireEvent(screen.getByLabelText('Text size'), 'valueChange', 24),
  );

  expect(getStoredNote().textSize).toBe(24);
});

describe.each([
  ['Theme', 'Hanji'],
  ['Style', 'Brush'],
])('the Premium option of %s', (buttonLabel, optionLabel) => {
  it('opens Premium for a free user', async () => {
    await openSheet(buttonLabel);

    await pressByLabel(`${optionLabel}, Locked`);

    expect(await screen.findByText('Paperpin Premium')).toBeOnTheScreen();
  });

  it('leaves the note of a free user unchanged', async () => {
    const {getStoredNote} = await openSheet(buttonLabel);

    await pressByLabel(`${optionLabel}, Locked`);
    await screen.findByText('Paperpin Premium');

    expect(getStoredNote()).toMatchObject({
      themeId: 'classic',
      fontId: 'device',
    });
  });

  it('can be chosen with Premium', async () => {
    await openSheet(buttonLabel, 'purchased');

    await pressByLabel(optionLabel);

    expect(screen.getByLabelText(optionLabel)).toBeChecked();
  });
});
