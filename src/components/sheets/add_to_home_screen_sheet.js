import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {WIDGET_SIZES} from '../../utils/widget_sizes';
import {AppText} from '../controls/app_text';
import {SegmentedControl} from '../controls/segmented_control';
import {useCloseSheet} from '../hooks/use_close_sheet';
import {useStore} from '../hooks/use_store';
import {HomeScreenIllustration} from '../widgets/home_screen_illustration';
import {WidgetGuide} from '../widgets/widget_guide';
import {WidgetLimitBanner} from '../widgets/widget_limit_banner';
import {WIDGET_SIZE_NAME_KEYS} from '../widgets/widget_size_names';
import {Sheet} from './sheet';

export const AddToHomeScreenSheet = observer(function AddToHomeScreenSheet({
  payload: {noteId},
}) {
  const {notes, widgets} = useStore();
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const {t} = useTranslation();
  const note = notes.getNote(noteId);
  const chosenSize = widgets.getChosenSize(noteId);
  const {width, height} = widgets.getDimensions(chosenSize);
  const sizeOptions = WIDGET_SIZES.map(size => ({
    value: size,
    label: t(WIDGET_SIZE_NAME_KEYS[size]),
  }));

  async function openPremium() {
    await closeSheet();
    navigation.navigate('Premium');
  }

  return (
    <Sheet title={t('widgets.addToHomeScreen')}>
      {note && (
        <HomeScreenIllustration note={note} width={width} height={height} />
      )}
      <SegmentedControl
        options={sizeOptions}
        selectedValue={chosenSize}
        onChange={size => widgets.chooseNote(noteId, size)}
      />
      {widgets.isAtWidgetLimit && (
        <WidgetLimitBanner onOpenPremium={openPremium} />
      )}
      <WidgetGuide />
      <AppText variant="footnote" color="secondary" style={styles.footnote}>
        {t('widgets.offeredFirst')}
      </AppText>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  footnote: {textAlign: 'center'},
});
