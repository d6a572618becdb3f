import {MAX_TITLE_LENGTH} from '@paperpin/protocol/note_limits';
import isEqual from 'fast-deep-equal';
import {addDisposer, flow, types} from 'mobx-state-tree';

import {findExceededLimit, limitTitle} from '../../utils/draft_limits';
import {
  EMPTY_HISTORY,
  recordEdit,
  redoStep,
  undoStep,
} from '../../utils/edit_history';
import {NOTE_DEFAULTS} from '../../utils/note_records';
import {createAutosaveTimer} from './autosave_timer';
import {pickDraft} from './drafts';

// Text under composition can be longer than its result ("nihao", 你好), so the
// title input may exceed the limit up to this length until it loses focus.
const MAX_TITLE_INPUT_LENGTH = 2 * MAX_TITLE_LENGTH;

/**
 * The text being edited, with its history and limits. The inputs are
 * uncontrolled: they report typing here and are written to only by `showDraft`
 * and after refused input. The extending store provides `saveDraft`.
 */
export const DraftModel = types
  .model('DraftModel')
  .volatile(self => ({
    draft: pickDraft(NOTE_DEFAULTS),
    history: EMPTY_HISTORY,
    editedAt: null,
    // 'titleLength', a result of `findExceededLimit`, or null.
    exceededLimit: null,
    titleInputText: '',
    // Increases when the title input must be reset to `draft.title`.
    titleRevision: 0,
    bodyInput: null,
    // 'title', 'body' or null.
    focusedField: null,
    // The formats at the caret, as in the input's onChangeState event, or null.
    formatState: null,
    autosaveTimer: createAutosaveTimer(() => self.saveDraft()),
  }))
  .views(self => ({
    get hasTitle() {
      return self.draft.title !== '';
    },
    get canUndo() {
      return self.history.undoStack.length > 0;
    },
    get canRedo() {
      return self.history.redoStack.length > 0;
    },
  }))
  .actions(self => {
    addDisposer(self, self.autosaveTimer.cancelSave);

    function changeDraft(changes) {
      const previousDraft = self.draft;
      const draft = {...previousDraft, ...changes};
      if (isEqual(previousDraft, draft)) {
        return;
      }
      const now = Date.now();
      self.history = recordEdit(self.history, {previousDraft, draft, now});
      self.draft = draft;
      self.editedAt = now;
      self.autosaveTimer.scheduleSave();
    }

    function applyStep({history, draft}) {
      self.history = history;
      self.showDraft(draft, {shouldRevealChange: true});
      self.autosaveTimer.scheduleSave();
    }

    return {
      /** `bodyInput` is a result of `createBodyInputController`, or null. */
      setBodyInput(bodyInput) {
        self.bodyInput = bodyInput;
        self.focusedField = null;
        self.formatState = null;
      },

      setFieldFocus(field, isFocused) {
        if (isFocused) {
          self.focusedField = field;
        } else if (self.focusedField === field) {
          self.focusedField = null;
        }
      },

      setFormatState(formatState) {
        self.formatState = formatState;
      },

      setTitle(text) {
        const line = text.replace(/[\r\n]+/g, ' ');
        const title = limitTitle(self.draft.title, line);
        changeDraft({title});
        self.titleInputText = text;
        self.exceededLimit = title === line ? null : 'titleLength';
        if (line !== text || text.length > MAX_TITLE_INPUT_LENGTH) {
          self.resetTitleInput();
        }
      },

      resetTitleInput() {
        if (self.titleInputText !== self.draft.title) {
          self.titleInputText = self.draft.title;
          self.titleRevision += 1;
        }
      },

      setBody(body) {
        const exceededLimit = findExceededLimit(body);
        if (exceededLimit) {
          self.rejectBody(exceededLimit);
          return;
        }
        self.exceededLimit = null;
        changeDraft({body});
      },

      rejectBody(exceededLimit) {
        self.exceededLimit = exceededLimit;
        self.bodyInput?.writeBody(self.draft.body, {shouldRevealChange: true});
      },

      clearExceededLimit() {
        self.exceededLimit = null;
      },

      showDraft(draft, writeOptions) {
        const hasBodyChanged = !isEqual(draft.body, self.draft.body);
        self.draft = draft;
        self.exceededLimit = null;
        self.resetTitleInput();
        if (hasBodyChanged) {
          self.bodyInput?.writeBody(draft.body, writeOptions);
        }
      },

      undoEdit: flow(function* () {
        yield self.readBodyInput();
        if (self.canUndo) {
          applyStep(undoStep(self.history, self.draft));
        }
      }),

      redoEdit: flow(function* () {
        yield self.readBodyInput();
        if (self.canRedo) {
          applyStep(redoStep(self.history, self.draft));
        }
      }),

      /** Adds the text under composition, which iOS does not report. */
      async readBodyInput() {
        await self.bodyInput?.readBody();
      },
    };
  });
