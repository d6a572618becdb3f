import Copy from 'lucide-react-native/icons/copy';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatNoteText, isNoteEmpty} from '../../utils/note_text';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {Banner} from '../controls/banner';
import {useCloseSheet} from '../hooks/use_close_sheet';
import {useServices} from '../hooks/use_services';
import {AddToHomeScreenCell} from '../widgets/add_to_home_screen_cell';
import {ShareImagePreview} from './share_image_preview';
import {useShareImage} from './use_share_image';

export function ShareOptions({note}) {
  const {clipboard, sharing, toast} = useServices();
  const closeSheet = useCloseSheet();
  const image = useShareImage();
  const [isSharing, setIsSharing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const {t} = useTranslation();
  const isTooLong = image.status === 'tooLong';
  const hasText = !isNoteEmpty(note);

  async function runShare(openShareDialog) {
    setIsSharing(true);
    const result = await openShareDialog().catch(() => 'failed');
    setIsSharing(false);
    setHasFailed(result === 'failed');
    if (result === 'shared') {
      closeSheet();
    }
  }

  async function copyText() {
    clipboard.copyText(formatNoteText(note));
    await closeSheet();
    toast.showToast(t('share.copied'));
  }

  return (
    <>
      {isTooLong ? (
        <Banner icon={ImageOff} message={t('share.tooLong')} />
      ) : (
        <ShareImagePreview note={note} image={image} />
      )}
      {hasFailed && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={t('share.failed')}
        />
      )}
      <CellGroup isInSheet>
        <Cell
          icon={ImageIcon}
          label={t('share.asImage')}
          isBusy={image.status === 'measuring'}
          isDisabled={isTooLong || isSharing}
          onPress={() => runShare(image.shareImage)}
        />
        <Cell
          icon={Send}
          label={t('share.sendText')}
          isDisabled={!hasText || isSharing}
          onPress={() =>
            runShare(() => sharing.shareText(formatNoteText(note)))
          }
        />
        <Cell
          icon={Copy}
          label={t('share.copyText')}
          isDisabled={!hasText || isSharing}
          onPress={copyText}
        />
      </CellGroup>
      {hasText && (
        <CellGroup isInSheet>
          <AddToHomeScreenCell noteId={note.id} />
        </CellGroup>
      )}
    </>
  );
}
