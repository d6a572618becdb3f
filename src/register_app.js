import {AppRegistry} from 'react-native';

import {PaperpinApp} from './PaperpinApp';
import {WidgetConfigurationApp} from './WidgetConfigurationApp';

export function registerApp(services) {
  function MainRoot() {
    return <PaperpinApp services={services} />;
  }

  function WidgetConfigurationRoot(props) {
    return <WidgetConfigurationApp {...props} services={services} />;
  }

  AppRegistry.registerComponent('Paperpin', () => MainRoot);
  AppRegistry.registerComponent(
    'PaperpinWidgetConfiguration',
    () => WidgetConfigurationRoot,
  );
}
