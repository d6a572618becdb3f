import {I18nextProvider} from 'react-i18next';

import {NoteCard} from '../../../src/components/note/note_card';
import {getPaperTheme} from '../../../src/components/paper/paper_themes';
import {createI18n} from '../../../src/locales';
import {urlParameters} from '../preview_device';
import './gallery.css';
import {GALLERY_SECTIONS} from './gallery_sections';

const i18n = createI18n('en');

/** Shows the section that `?gallery=<name>` names. */
export function Gallery() {
  const {cardProps, notes} =
    GALLERY_SECTIONS[urlParameters.get('gallery')] ?? GALLERY_SECTIONS.square;

  return (
    <I18nextProvider i18n={i18n}>
      <div className="gallery">
        <nav>
          {Object.keys(GALLERY_SECTIONS).map(name => (
            <a key={name} href={`?gallery=${name}`}>
              {name}
            </a>
          ))}
        </nav>
        <main className={cardProps.isFullBleed ? 'full-bleed' : undefined}>
          {notes.map(note => (
            <figure key={note.id}>
              <NoteCard note={note} {...cardProps} />
              <figcaption>
                {i18n.t(getPaperTheme(note.themeId).nameKey)}
              </figcaption>
            </figure>
          ))}
        </main>
      </div>
    </I18nextProvider>
  );
}
