import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {Button} from '../controls/button';
import {IllustratedHeading} from '../controls/illustrated_heading';
import {ScrollScreen} from '../controls/scroll_screen';
import {RequestBanner} from './request_banner';

// In a shorter window the illustration would push the button off the screen.
const MIN_ILLUSTRATED_HEIGHT = 660;

/** The layout of an account screen. `children` are the fields of `form`. */
export function AccountForm({
  form,
  illustration,
  title,
  message,
  submitLabel,
  submitVariant,
  footer,
  children,
}) {
  const {height, fontScale} = useWindowDimensions();
  const isIllustrated = height / fontScale >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <ScrollScreen>
      <IllustratedHeading
        illustration={isIllustrated && illustration}
        title={title}
        titleVariant="title"
        message={message}
      />
      <View style={styles.fields}>
        {children}
        <RequestBanner error={form.requestError} />
      </View>
      <View style={styles.actions}>
        <Button
          label={submitLabel}
          variant={submitVariant}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <View style={styles.footer}>{footer}</View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.lg},
  actions: {gap: SPACING.sm},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.md,
  },
});
