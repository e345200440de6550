import { createLazyScreen } from '../../shell/lazy-screen';

export default createLazyScreen(() =>
  import('../../features/walk/walk-screen').then((module) => module.WalkScreen),
);
