import { createLazyScreen } from '../../shell/lazy-screen';

export default createLazyScreen(() =>
  import('../../features/walk/walk-summary-screen').then((module) => module.WalkSummaryScreen),
);
