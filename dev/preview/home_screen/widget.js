import Ellipsis from 'lucide-react-native/icons/ellipsis';

import english from '../../../src/locales/en.json';
import {formatNoteText} from '../../../src/utils/note_text';
import {emitDeviceEvent} from '../preview_device';
import './widget.css';
import {WidgetImage} from './widget_image';
import {WidgetPlaceholder} from './widget_placeholder';
import {getWidgetState} from './widget_state';
import {WidgetText} from './widget_text';

export function Widget({files, manifest, binding, onEdit}) {
  const {kind, url, note, image} = getWidgetState(files, binding);
  const strings = manifest?.strings ?? english.widgets;
  const {width, height} = binding;

  function openUrl(event) {
    event.preventDefault();
    emitDeviceEvent('openUrl', url);
  }

  return (
    <section className="widget" aria-label="Paperpin widget">
      <div
        className="widget-surface"
        data-kind={kind}
        style={{width, height, background: note?.paperColor}}>
        <a
          className="widget-link"
          href={url}
          aria-label={note && `${strings.openNote}: ${formatNoteText(note)}`}
          onClick={openUrl}>
          {!note && <WidgetPlaceholder kind={kind} strings={strings} />}
        </a>
        {kind === 'image' && (
          <WidgetImage
            files={files}
            note={note}
            image={image}
            binding={binding}
          />
        )}
        {kind === 'text' && <WidgetText note={note} height={height} />}
      </div>
      <button
        className="widget-label"
        aria-label="Edit widget"
        onClick={onEdit}>
        Paperpin
        <Ellipsis size={14} />
      </button>
    </section>
  );
}
