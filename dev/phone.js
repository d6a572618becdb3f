import {registerApp} from '../src/register_app';
import {createServices} from '../src/services';
import {createFakeBilling} from '../test/fakes/fake_billing';
import {SampleAdBanner} from './sample_ad_banner';

// Android reaches this address after `adb reverse tcp:3000 tcp:3000`.
const DEV_API_URL = 'http://localhost:3000';

registerApp({
  ...createServices(DEV_API_URL),
  billing: createFakeBilling(),
  AdBanner: SampleAdBanner,
});
