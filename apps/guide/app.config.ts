import 'tsx/cjs';
import { createAppConfig } from './config/create-app-config';
import withStoreSettingsCheck from './config/plugins/with-store-settings-check';

export default withStoreSettingsCheck(createAppConfig('.'));
