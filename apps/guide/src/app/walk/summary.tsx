import { createDeferredRoute } from '../../shell/deferred';

export default createDeferredRoute('WalkSummaryScreen');
