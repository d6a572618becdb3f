import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {getAppStore} from '../../src/components/app/app_store';
import {WidgetConfigurationApp} from '../../src/WidgetConfigurationApp';
import {buildNote} from '../fakes/note_builders';
import {completeCardLayout} from '../support/card_layout';
import {createTestServices, trackTestStore} from '../support/create_test_store';
import {
  advanceTime,
  pressButton,
  pressElement,
} from '../support/screen_actions';
import {buildShoppingNote, NOTE_ID} from '../support/shopping_note';
import {createBoundWidgetStorage, readNoteFile} from '../support/widget_files';

beforeEach(() => jest.useFakeTimers());

async function renderConfiguration({
  bindings = [],
  readError = null,
  rootCount = 1,
  ...options
} = {}) {
  const services = await createTestServices({
    notes: [buildShoppingNote(), buildNote({title: 'Dentist'})],
    widgetStorage: createBoundWidgetStorage(bindings),
    ...options,
  });
  services.storage.readError = readError;
  const props = {services, widgetId: '7', width: 200, height: 180};
  const roots = Array.from({length: rootCount}, (_, index) => (
    <WidgetConfigurationApp key={index} {...props} />
  ));
  render(<>{roots}</>);
  trackTestStore(getAppStore(services));
  await act(async () => {});
  return services;
}

async function completeCapture() {
  completeCardLayout();
  await advanceTime(20);
}

async function selectShoppingNote() {
  const [card] = screen.getAllByRole('button', {name: 'Shop'});
  await pressElement(card);
  await completeCapture();
  await completeCapture();
}

it('binds the widget to the tapped note', async () => {
  const {widgetStorage} = await renderConfiguration();

  await selectShoppingNote();

  expect(widgetStorage.configurationResult).toEqual({
    widgetId: '7',
    noteId: NOTE_ID,
  });
});

it('captures the note at the size of the widget', async () => {
  const {widgetStorage} = await renderConfiguration();

  await selectShoppingNote();

  expect(readNoteFile(widgetStorage).images).toMatchObject([
    {width: 200, height: 180, blockRects: [{blockIndex: 0}, {blockIndex: 1}]},
  ]);
});

it('captures each image once with two React roots', async () => {
  const {imageCapture} = await renderConfiguration({rootCount: 2});

  await selectShoppingNote();

  expect(imageCapture.requests).toHaveLength(2);
});

it('hides the card being captured from screen readers', async () => {
  await renderConfiguration();

  await pressButton('Shop');

  expect(
    screen.getByTestId('widget-capture-host', {includeHiddenElements: true}),
  ).not.toBeVisible();
});

it('binds the widget even when the capture fails', async () => {
  const {imageCapture, widgetStorage} = await renderConfiguration();
  imageCapture.error = new Error('No view');

  await selectShoppingNote();

  expect(widgetStorage.configurationResult.noteId).toBe(NOTE_ID);
});

it('filters the cards by the search text', async () => {
  await renderConfiguration();

  fireEvent.changeText(screen.getByRole('searchbox'), 'egg');

  expect(screen.queryByRole('button', {name: 'Dentist'})).toBeNull();
});

it('says when no note matches', async () => {
  await renderConfiguration();

  fireEvent.changeText(screen.getByRole('searchbox'), 'passport');

  expect(screen.getByText('No matching notes')).toBeOnTheScreen();
});

it('cancels the configuration', async () => {
  const {widgetStorage} = await renderConfiguration();

  await pressButton('Cancel');

  expect(widgetStorage.configurationResult).toBe('cancelled');
});

it('offers a new note when there are none', async () => {
  const {widgetStorage} = await renderConfiguration({notes: []});

  await pressButton('New note');

  expect(widgetStorage.openedUrls).toEqual(['app://new']);
});

it('directs a third free widget to Premium', async () => {
  const {widgetStorage} = await renderConfiguration({bindings: [{}, {}]});

  await pressButton('Get Premium');

  expect(widgetStorage.openedUrls).toEqual(['app://premium']);
});

it('lets a free user reconfigure the second widget', async () => {
  await renderConfiguration({bindings: [{}, {widgetId: '7'}]});

  expect(screen.getByRole('button', {name: 'Dentist'})).toBeOnTheScreen();
});

it('reports notes that cannot be read', async () => {
  await renderConfiguration({readError: new Error('EIO')});

  expect(screen.getByText('Couldn’t open your notes')).toBeOnTheScreen();
});
