// Loaded with --import. Kills the process before call number KILL_CALL_NUMBER of the fs/promises function
// KILL_FUNCTION, so that a test can choose the moment of a crash.
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

const functionName = process.env.KILL_FUNCTION;
const originalFunction = fs[functionName];
let callCount = 0;

fs[functionName] = (...args) => {
  callCount += 1;
  if (callCount === Number(process.env.KILL_CALL_NUMBER)) process.kill(process.pid, 'SIGKILL');
  return originalFunction(...args);
};
syncBuiltinESMExports();
