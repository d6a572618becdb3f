import {addDisposer, flow, getEnv, types} from 'mobx-state-tree';

import {AccountStore} from './AccountStore';
import {BackupStore} from './BackupStore';
import {EditorStore} from './EditorStore';
import {EntitlementStore} from './EntitlementStore';
import {LinksStore} from './LinksStore';
import {NotesStore} from './NotesStore';
import {RemindersStore} from './RemindersStore';
import {SettingsStore} from './SettingsStore';
import {SyncStore} from './SyncStore';
import {WidgetsStore} from './WidgetsStore';

/** The tree's environment is the services object plus `getPaperTheme`. */
export const RootStore = types
  .model('RootStore', {
    account: types.optional(AccountStore, {}),
    backup: types.optional(BackupStore, {}),
    editor: types.optional(EditorStore, {}),
    entitlement: types.optional(EntitlementStore, {}),
    links: types.optional(LinksStore, {}),
    notes: types.optional(NotesStore, {}),
    reminders: types.optional(RemindersStore, {}),
    settings: types.optional(SettingsStore, {}),
    sync: types.optional(SyncStore, {}),
    widgets: types.optional(WidgetsStore, {}),
    // True once the first screen can be drawn in the right language and tier.
    isReady: false,
  })
  .actions(self => {
    const {appState, sharing, widgetStorage} = getEnv(self);

    function handleAppStateChange(isActive) {
      return isActive ? self.resumeApp() : self.suspendApp();
    }

    return {
      startApp: flow(function* () {
        yield Promise.all([
          self.settings.loadSettings(),
          self.entitlement.loadEntitlement(),
          self.account.loadAccount(),
        ]);
        self.isReady = true;
        addDisposer(self, appState.addStateListener(handleAppStateChange));
        yield Promise.all([
          self.loadNotes(),
          self.entitlement.refreshEntitlement(),
          sharing.removeSharedFiles(),
        ]);
      }),

      loadNotes: flow(function* () {
        yield self.notes.loadRecords();
        if (self.notes.loadState !== 'loaded') {
          return;
        }
        self.notes.purgeExpiredNotes();
        self.editor.discardAbandonedNotes();
        yield Promise.all([
          self.reminders.startReminders(),
          self.widgets.startWidgets(),
        ]);
        yield self.sync.startSync();
      }),

      resumeApp: flow(function* () {
        self.settings.refreshSystemLanguage();
        if (self.notes.loadState === 'failed') {
          yield self.loadNotes();
        } else if (self.notes.loadState === 'loaded') {
          self.notes.purgeExpiredNotes();
          yield Promise.all([
            self.entitlement.refreshEntitlement(),
            self.reminders.reconcileReminders(),
            self.widgets.refreshWidgets(),
            self.sync.syncNotes(),
          ]);
        }
      }),

      suspendApp: flow(function* () {
        if (self.notes.loadState !== 'loaded') {
          return;
        }
        yield widgetStorage.runBackgroundTask(async () => {
          await self.editor.flushDraft();
          await Promise.all([
            self.notes.flushWrites(),
            self.reminders.flushReminders(),
            self.widgets.flushSnapshots(),
            self.sync.flushUploads(),
          ]);
        });
      }),
    };
  });
