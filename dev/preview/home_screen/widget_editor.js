import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';

import {emitDeviceEvent} from '../preview_device';
import {
  changeBinding,
  removeBinding,
  WIDGET_DIMENSIONS,
} from './shared_directory';
import './widget_editor.css';

const SIZE_OPTIONS = {
  Small: {size: 'small', ...WIDGET_DIMENSIONS.small},
  Medium: {size: 'medium', ...WIDGET_DIMENSIONS.medium},
  Large: {size: 'large', ...WIDGET_DIMENSIONS.large},
  // An Android launcher can resize a widget to any number of cells.
  '4 × 3': {size: 'large', width: 338, height: 256},
};

/** The system's widget editing: the size, and iOS's picker over the manifest. */
export function WidgetEditor({binding, notes, onClose}) {
  const [query, setQuery] = useState('');
  const {widgetId, width, height} = binding;
  const matchingNotes = notes.filter(({title, subtitle}) =>
    `${title} ${subtitle}`.toLowerCase().includes(query.toLowerCase()),
  );

  function startConfiguration() {
    emitDeviceEvent('startConfiguration', {widgetId, width, height});
    onClose();
  }

  return (
    <div className="widget-editor" role="dialog" aria-label="Edit widget">
      <header>
        <h2>Edit widget</h2>
        <button onClick={onClose}>Done</button>
      </header>
      <div className="widget-editor-sizes" role="radiogroup" aria-label="Size">
        {Object.entries(SIZE_OPTIONS).map(([label, option]) => (
          <button
            key={label}
            role="radio"
            aria-checked={option.width === width && option.height === height}
            onClick={() => changeBinding(widgetId, option)}>
            {label}
          </button>
        ))}
      </div>
      <input
        type="search"
        placeholder="Search notes"
        onChange={event => setQuery(event.target.value)}
      />
      <div className="widget-editor-notes" role="radiogroup" aria-label="Note">
        {matchingNotes.map(({id, title, subtitle}) => (
          <button
            key={id}
            role="radio"
            aria-label={title}
            aria-checked={id === binding.noteId}
            onClick={() => changeBinding(widgetId, {noteId: id})}>
            <span>
              {title} <small>{subtitle}</small>
            </span>
            {id === binding.noteId && <Check size={18} strokeWidth={2.4} />}
          </button>
        ))}
        {matchingNotes.length === 0 && <p>No notes</p>}
      </div>
      <footer>
        <button onClick={startConfiguration}>Use Android’s picker</button>
        <button className="destructive" onClick={() => removeBinding(widgetId)}>
          Remove widget
        </button>
      </footer>
    </div>
  );
}
