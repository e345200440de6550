import { createLazyScreen } from '../../shell/lazy-screen';

export default createLazyScreen(() =>
  import('../../features/postcards/postcard-editor-screen').then((module) => module.PostcardEditorScreen),
);
