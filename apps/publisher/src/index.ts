export { checkGuide, type CheckOptions, type CheckResult } from './check/check-guide';
export { formatProblems } from './check/format-problems';
export { formatError } from './cli/format-error';
export { runWithProgress } from './cli/progress';
export type { Progress, ProgressListener } from './cli/task-queue';
export { UserError } from './cli/user-error';
export { encodeMp3 } from './media/mp3';
export { publishGuide, type PublishOptions, type PublishResult } from './publish/publish-guide';
export type { Problem } from './source/problem';
