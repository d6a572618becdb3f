import {PAPER_PATTERNS} from '@paperpin/protocol/note_fields';
import {useTranslation} from 'react-i18next';

import {OptionGroup} from './option_group';
import {OptionTile} from './option_tile';
import {PatternIcon} from './pattern_icon';

const LABEL_KEYS = {
  plain: 'style.patternPlain',
  lined: 'style.patternLined',
  grid: 'style.patternGrid',
  dot: 'style.patternDot',
  legal: 'style.patternLegal',
};

export function PatternPicker({selectedPattern, onSelect}) {
  const {t} = useTranslation();

  return (
    <OptionGroup label={t('style.pattern')}>
      {PAPER_PATTERNS.map(paperPattern => (
        <OptionTile
          key={paperPattern}
          label={t(LABEL_KEYS[paperPattern])}
          isSelected={paperPattern === selectedPattern}
          onPress={() => onSelect(paperPattern)}>
          <PatternIcon paperPattern={paperPattern} />
        </OptionTile>
      ))}
    </OptionGroup>
  );
}
