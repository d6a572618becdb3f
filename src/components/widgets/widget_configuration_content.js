import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useColors} from '../../theme/colors';
import {SPACING} from '../../theme/metrics';
import {Banner} from '../controls/banner';
import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {PaperIllustration} from './paper_illustration';
import {WidgetNotePicker} from './widget_note_picker';

export const WidgetConfigurationContent = observer(
  function WidgetConfigurationContent({widget}) {
    const store = useStore();
    const {toast, widgetStorage} = useServices();
    const colors = useColors();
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
        <Banner
          icon={CircleAlert}
          tone="danger"
          message={t('widgets.loadFailed')}
          actionLabel={t('common.retry')}
          onAction={() => store.loadNotes()}
          style={styles.status}
        />
      );
    }
    if (!widgets.isStarted) {
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.secondary}
          style={styles.status}
        />
      );
    }
    if (widgets.isWidgetLocked(widget.widgetId)) {
      return (
        <EmptyState
          illustration={<PaperIllustration icon={Lock} />}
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
          illustration={<PaperIllustration icon={Pencil} />}
          title={t('widgets.noNotesTitle')}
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

const styles = StyleSheet.create({
  status: {margin: SPACING.lg},
});
