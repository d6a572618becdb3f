import {observer} from 'mobx-react';
import {useLayoutEffect, useRef} from 'react';

import {AdSlot} from '../../components/board/ad_slot';
import {BoardActions} from '../../components/board/board_actions';
import {BoardContent} from '../../components/board/board_content';
import {BoardLoadError} from '../../components/board/board_load_error';
import {BoardTitle} from '../../components/board/board_title';
import {UnreadableNotesBanner} from '../../components/board/unreadable_notes_banner';
import {LoadingIndicator} from '../../components/controls/loading_indicator';
import {WriteErrorBanner} from '../../components/controls/write_error_banner';
import {createHeaderOptions} from '../../components/header/header_options';
import {useStore} from '../../components/hooks/use_store';

export const BoardScreen = observer(function BoardScreen({navigation}) {
  const store = useStore();
  const canvasRef = useRef(null);
  const {loadState, loadError} = store.notes;

  useLayoutEffect(() => {
    navigation.setOptions(
      createHeaderOptions({
        left: <BoardTitle />,
        right: <BoardActions canvasRef={canvasRef} />,
      }),
    );
  }, [navigation]);

  return (
    <>
      <AdSlot />
      <WriteErrorBanner />
      <UnreadableNotesBanner />
      {loadState === 'loading' && <LoadingIndicator />}
      {loadState === 'failed' && (
        <BoardLoadError
          loadError={loadError}
          onRetry={() => store.loadNotes()}
        />
      )}
      {loadState === 'loaded' && <BoardContent canvasRef={canvasRef} />}
    </>
  );
});
