import {createFakeBilling} from '../fakes/fake_billing';
import {createFakeLocale} from '../fakes/fake_locale';
import {createFakeStorage} from '../fakes/fake_storage';
import {createTestStore, restartTestStore} from '../support/create_test_store';

it('follows the system language by default', async () => {
  const {store} = await createTestStore({locale: createFakeLocale(['ko-KR'])});

  expect(store.settings.i18n.t('common.done')).toBe('완료');
});

it('follows a change of the system language on resume', async () => {
  const {store, locale, appState} = await createTestStore();
  locale.languageTags = ['ja-JP'];

  await appState.setActive(true);

  expect(store.settings.i18n.t('common.done')).toBe('完了');
});

it('keeps the selected language across a restart', async () => {
  const app = await createTestStore();
  await app.store.settings.updateSettings({selectedLanguage: 'ko'});

  const {store} = await restartTestStore(app);

  expect(store.settings.i18n.t('common.done')).toBe('완료');
});

it('starts with defaults when the stored settings are unreadable', async () => {
  const storage = createFakeStorage({settings: '{"selected'});

  const {store} = await createTestStore({storage});

  expect(store.settings.language).toBe('en');
});

it.each([
  ['purchased', {themeId: 'blueprint', colorHex: '#1B4C8C'}],
  ['none', {themeId: 'classic', colorHex: '#FFE678'}],
])(
  'with a Premium default theme in purchase state %s creates %j',
  async (purchaseState, expected) => {
    const billing = createFakeBilling({purchaseState});
    const {store} = await createTestStore({billing});

    await store.settings.updateSettings({defaultThemeId: 'blueprint'});

    expect(store.notes.createNote()).toMatchObject(expected);
  },
);
