import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {PaperBadge} from '../controls/paper_badge';
import {useLockableSelection} from '../hooks/use_lockable_selection';
import {useStore} from '../hooks/use_store';
import {PaperSample} from '../note/paper_sample';
import {PAPER_THEMES} from '../paper/paper_themes';
import {LockBadge} from './lock_badge';
import {OptionTile} from './option_tile';

const COLUMN_COUNT = 4;
const MAX_THUMBNAIL_SIZE = 72;

export const ThemeGrid = observer(function ThemeGrid({
  selectedThemeId,
  onSelect,
}) {
  const {entitlement} = useStore();
  const selectTheme = useLockableSelection(onSelect);
  const {width} = useWindowDimensions();
  const {t} = useTranslation();
  const columnWidth = (width - 2 * SPACING.lg) / COLUMN_COUNT;
  const thumbnailSize = Math.min(MAX_THUMBNAIL_SIZE, columnWidth - SPACING.lg);

  return (
    <View role="radiogroup" style={styles.grid}>
      {PAPER_THEMES.map(theme => (
        <View key={theme.id} style={styles.cell}>
          <OptionTile
            label={t(theme.nameKey)}
            isSelected={theme.id === selectedThemeId}
            isLocked={entitlement.isLocked(theme)}
            hasFill={false}
            onPress={() => selectTheme(theme)}>
            <View style={styles.thumbnail}>
              <PaperSample themeId={theme.id} size={thumbnailSize} />
              {theme.seasonal && (
                <PaperBadge
                  label={t('style.seasonal')}
                  style={styles.seasonal}
                />
              )}
              {entitlement.isLocked(theme) && <LockBadge style={styles.lock} />}
            </View>
          </OptionTile>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: `${100 / COLUMN_COUNT}%`, flexDirection: 'row'},
  thumbnail: {marginVertical: 2},
  // The middle of a paper has no artwork to cover.
  seasonal: {
    position: 'absolute',
    top: '38%',
    alignSelf: 'center',
    height: 16,
    paddingHorizontal: SPACING.xs,
  },
  lock: {right: -6, bottom: -4},
});
