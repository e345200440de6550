import { createLazyScreen } from '../../shell/lazy-screen';

export default createLazyScreen(() =>
  import('../../features/explore/explore-screen').then((module) => module.ExploreScreen),
);
