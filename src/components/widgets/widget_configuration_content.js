import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {BoardLoadError} from '../board/board_load_error';
import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {LoadingIndicator} from '../controls/loading_indicator';
import {PaperStack} from '../controls/paper_stack';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {WidgetNotePicker} from './widget_note_picker';

const THEME_IDS = ['notebook', 'classic', 'kraft'];

export const WidgetConfigurationContent = observer(
  function WidgetConfigurationContent({widget}) {
    const store = useStore();
    const {toast, widgetStorage} = useServices();
    const {t} = useTranslation();
    const {notes, widgets} = store;

    async function configureWidget(noteId) {
      if (!(await widgets.configureWidget({...widget, noteId}))) {
        toast.showToast(t('widgets.saveFailed'));
      }
    }

    // The widget stays on the home screen, with the note that it had, if any.
    async function continueInApp(url) {
      const binding = widgets.bindings.find(
        ({widgetId}) => widgetId === widget.widgetId,
      );
      await configureWidget(binding?.noteId ?? null);
      await widgetStorage.openApp(url);
    }

    if (notes.loadState === 'failed') {
      return (
        <BoardLoadError
          loadError={notes.loadError}
          onRetry={() => store.loadNotes()}
        />
      );
    }
    if (!widgets.isStarted) {
      return <LoadingIndicator />;
    }
    if (widgets.isWidgetLocked(widget.widgetId)) {
      return (
        <EmptyState
          illustration={<PaperStack themeIds={THEME_IDS} icon={Lock} />}
          title={t('widgets.lockedTitle')}
          message={t('widgets.limitMessage')}>
          <Button
            label={t('widgets.getPremium')}
            onPress={() => continueInApp('app://premium')}
          />
        </EmptyState>
      );
    }
    if (widgets.selectableNotes.length === 0) {
      return (
        <EmptyState
          illustration={
            <PaperStack themeIds={THEME_IDS} text={t('board.greeting')} />
          }
          title={t('board.emptyTitle')}
          message={t('widgets.noNotesMessage')}>
          <Button
            icon={Plus}
            label={t('common.newNote')}
            onPress={() => continueInApp('app://new')}
          />
        </EmptyState>
      );
    }
    return (
      <WidgetNotePicker
        notes={widgets.selectableNotes}
        busyNoteId={widgets.pendingBinding?.noteId ?? null}
        onSelect={configureWidget}
      />
    );
  },
);
