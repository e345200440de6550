import 'tsx/cjs';
import { FALLBACK_APP_ID, readBuildSettings } from '../apps/guide/config/build-settings';
import { createAppConfig } from '../apps/guide/config/create-app-config';

const { appId = FALLBACK_APP_ID, appName, ...settings } = readBuildSettings();

// With its own id and scheme, and no app links, a development build installs beside the store app.
export default {
  ...createAppConfig('../apps/guide', {
    ...settings,
    appId: `${appId}.dev`,
    appName: { cy: `${appName.cy} dev`, en: `${appName.en} dev` },
    serverUrl: undefined,
  }),
  slug: 'heritage-trail-guide-dev',
  scheme: 'heritagetrails-dev',
};
