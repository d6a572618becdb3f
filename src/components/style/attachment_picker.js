import {ATTACHMENTS} from '@paperpin/protocol/note_fields';
import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {CLIP, PIN, TAPE} from '../../../assets/papers/attachments';
import {Icon} from '../controls/icon';
import {OptionGroup} from './option_group';
import {OptionTile} from './option_tile';

const OPTIONS = {
  none: {labelKey: 'style.attachmentNone'},
  tape: {labelKey: 'style.attachmentTape', image: TAPE},
  pin: {labelKey: 'style.attachmentPin', image: PIN},
  clip: {labelKey: 'style.attachmentClip', image: CLIP},
};

export function AttachmentPicker({selectedAttachment, onSelect}) {
  const {t} = useTranslation();

  return (
    <OptionGroup label={t('style.attachment')}>
      {ATTACHMENTS.map(attachment => {
        const {labelKey, image} = OPTIONS[attachment];
        return (
          <OptionTile
            key={attachment}
            label={t(labelKey)}
            isSelected={attachment === selectedAttachment}
            onPress={() => onSelect(attachment)}>
            <View style={[styles.image, styles.centered]}>
              {image ? (
                <Image
                  source={image.source}
                  resizeMode="contain"
                  style={styles.image}
                />
              ) : (
                <Icon icon={Ban} color="secondary" size={18} />
              )}
            </View>
          </OptionTile>
        );
      })}
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  image: {width: 48, height: 30},
  centered: {alignItems: 'center', justifyContent: 'center'},
});
