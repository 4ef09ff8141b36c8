import { registerApp } from './registerApp';
import { createDeviceServices } from './services';

registerApp(createDeviceServices());
