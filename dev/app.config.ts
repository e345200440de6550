import 'tsx/cjs';
import { createAppConfig } from '../apps/guide/config/create-app-config';

export default createAppConfig('../apps/guide');
