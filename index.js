import {apiUrl} from './app.json';
import {registerApp} from './src/register_app';
import {createServices} from './src/services';

if (!apiUrl.startsWith('https://')) {
  throw new Error(`apiUrl in app.json must use HTTPS, received "${apiUrl}"`);
}

registerApp(createServices(apiUrl));
