import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';

import {useStore} from '../hooks/use_store';
import {WidgetCaptureCard} from './widget_capture_card';

/**
 * Renders the card that the widgets store is about to capture. A capture needs
 * a mounted, visible view, so the opaque screens above are what hides it.
 */
export const WidgetCaptureHost = observer(function WidgetCaptureHost() {
  const {renderRequest} = useStore().widgets;
  if (!renderRequest) {
    return null;
  }

  return (
    <View aria-hidden testID="widget-capture-host" style={styles.host}>
      <WidgetCaptureCard key={renderRequest.id} {...renderRequest} />
    </View>
  );
});

const styles = StyleSheet.create({
  host: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
