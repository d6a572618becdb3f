import {useEffect} from 'react';

import {SampleAdBanner} from '../../sample_ad_banner';
import {useDeviceSetting} from '../preview_device';

export function PreviewAdBanner({onLoadError}) {
  const isAdAvailable = useDeviceSetting('isAdAvailable');

  useEffect(() => {
    if (!isAdAvailable) {
      onLoadError();
    }
  }, [isAdAvailable, onLoadError]);

  return isAdAvailable ? <SampleAdBanner /> : null;
}
