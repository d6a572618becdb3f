import {AppProviders} from './components/app/app_providers';
import {WidgetConfigurationScreen} from './screens/widgets/WidgetConfiguration';

/** The root of Android's widget configuration activity. */
export function WidgetConfigurationApp({services, widgetId, width, height}) {
  return (
    <AppProviders services={services}>
      <WidgetConfigurationScreen
        widgetId={widgetId}
        width={width}
        height={height}
      />
    </AppProviders>
  );
}
