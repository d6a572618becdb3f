import {reaction} from 'mobx';
import {addDisposer, flow, getEnv, getRoot} from 'mobx-state-tree';

import {createTaskQueue} from '../utils/task_queue';
import {selectNewestNotes, updateNewestNotes} from '../utils/widget_notes';
import {createCaptureQueue} from './widgets/capture_queue';
import {PublishedNotesModel} from './widgets/PublishedNotesModel';
import {createSnapshotPublisher} from './widgets/snapshot_publisher';
import {mergeToggleFiles} from './widgets/toggle_merge';

export const WidgetsStore = PublishedNotesModel.named('WidgetsStore')
  .volatile(() => ({
    // True once the bindings are known.
    isStarted: false,
    // The card that WidgetCaptureHost must render, or null.
    renderRequest: null,
  }))
  .actions(self => {
    const root = getRoot(self);
    const {widgetStorage} = getEnv(self);
    const publisher = createSnapshotPublisher(root, () =>
      captureQueue.scheduleCaptures(),
    );
    const captureQueue = createCaptureQueue(root, publisher);
    const enqueueMerge = createTaskQueue();

    function observeChanges() {
      const {editor, entitlement, notes, settings} = root;
      const getManifestInputs = () => [
        entitlement.isPremium,
        settings.language,
        self.activeBindingIds,
        self.noteChoices,
      ];
      const disposers = [
        notes.addChangeListener(self.handleNoteChanges),
        reaction(getManifestInputs, publisher.publishSnapshots),
        reaction(() => editor.noteId, captureQueue.scheduleCaptures),
      ];
      disposers.forEach(disposer => addDisposer(self, disposer));
    }

    async function captureBinding(binding) {
      await publisher.publishSnapshots();
      await captureQueue.captureTargets(() => self.getTargets([binding]));
    }

    return {
      startWidgets: flow(function* () {
        yield Promise.all([self.loadChoices(), self.loadBindings()]);
        self.newestNotes = selectNewestNotes(root.notes.activeNotes);
        self.isStarted = true;
        observeChanges();
        yield self.mergeToggles();
        yield publisher.publishSnapshots();
      }),

      async refreshWidgets() {
        if (!self.isStarted) {
          return;
        }
        await Promise.all([self.mergeToggles(), self.loadBindings()]);
        publisher.invalidateDirectory();
        captureQueue.clearFailures();
        await publisher.publishSnapshots();
      },

      async mergeToggles() {
        if (root.notes.loadState !== 'loaded') {
          return;
        }
        try {
          await enqueueMerge(() => mergeToggleFiles(root, publisher));
        } catch {
          // The toggle files remain, and the next merge reads them again.
        }
      },

      /** Brings the files and images of the user's widgets up to date now. */
      async flushSnapshots() {
        if (self.isStarted && (await publisher.publishSnapshots())) {
          await self.loadBindings();
          await captureQueue.captureTargets(() => self.selectedTargets);
        }
      },

      /** Resolves to whether the launcher showed its pin dialog. */
      async addNoteToHomeScreen(noteId) {
        await self.chooseNote(noteId, self.getChosenSize(noteId));
        if (!widgetStorage.canRequestPin) {
          return false;
        }
        // The dialog pauses the activity, which then cannot render a capture.
        await captureBinding(self.expectedBinding);
        return widgetStorage.requestPin(noteId).catch(() => false);
      },

      /**
       * Ends Android's configuration activity after capturing the image, so
       * that the widget appears finished. Resolves to whether it succeeded.
       */
      configureWidget: flow(function* (binding) {
        self.pendingBinding = binding;
        try {
          yield captureBinding(binding);
          const {widgetId, noteId} = binding;
          yield widgetStorage.completeConfiguration(widgetId, noteId);
          yield self.loadBindings();
          return true;
        } catch {
          return false;
        } finally {
          self.pendingBinding = null;
        }
      }),

      handleNoteChanges(changes) {
        // Another listener may already have replaced a record of `changes`.
        const records = changes.map(({current}) =>
          root.notes.getRecord(current.id),
        );
        self.newestNotes = updateNewestNotes(
          self.newestNotes,
          records,
          () => root.notes.activeNotes,
        );
        publisher.publishSnapshots();
      },

      setRenderRequest(renderRequest) {
        self.renderRequest = renderRequest;
      },
    };
  });
