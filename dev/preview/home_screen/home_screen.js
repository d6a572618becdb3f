import Plus from 'lucide-react-native/icons/plus';
import {useEffect, useState} from 'react';
import {useColorScheme} from 'react-native';

import {MANIFEST_PATH, parseWidgetFile} from '../../../src/utils/widget_files';
import {addDeviceListener} from '../preview_device';
import {Dock} from './dock';
import './home_screen.css';
import {addBinding, readAllFiles} from './shared_directory';
import {Widget} from './widget';
import {WidgetEditor} from './widget_editor';
import {getBindings} from './widget_state';

/** Like a real widget, rereads the files only when it is told to reload. */
function useSharedFiles() {
  const [files, setFiles] = useState({});
  useEffect(() => {
    const reloadFiles = () => readAllFiles().then(setFiles);
    reloadFiles();
    return addDeviceListener('reloadWidgets', reloadFiles);
  }, []);
  return files;
}

export function HomeScreen() {
  const files = useSharedFiles();
  const colorScheme = useColorScheme();
  const [editedWidgetId, setEditedWidgetId] = useState(null);
  const manifest = parseWidgetFile(files[MANIFEST_PATH]);
  const bindings = getBindings(files);
  const editedBinding = bindings.find(
    ({widgetId}) => widgetId === editedWidgetId,
  );

  return (
    <div className="home-screen" style={{colorScheme}}>
      <svg
        className="home-wallpaper"
        viewBox="0 0 390 844"
        preserveAspectRatio="none">
        <path d="M0 472C110 400 230 480 390 428V844H0Z" />
        <path d="M0 650C120 750 260 612 390 610V844H0Z" />
      </svg>
      <div className="home-widgets">
        {bindings.map(binding => (
          <Widget
            key={binding.widgetId}
            files={files}
            manifest={manifest}
            binding={binding}
            onEdit={() => setEditedWidgetId(binding.widgetId)}
          />
        ))}
      </div>
      <button
        className="home-add-button"
        onClick={async () => setEditedWidgetId(await addBinding(null))}>
        <Plus size={15} strokeWidth={2.6} />
        Add widget
      </button>
      <Dock />
      {editedBinding && (
        <WidgetEditor
          key={editedWidgetId}
          binding={editedBinding}
          notes={manifest?.notes ?? []}
          onClose={() => setEditedWidgetId(null)}
        />
      )}
    </div>
  );
}
