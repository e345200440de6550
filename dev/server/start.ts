import { formatError } from '@trails/publisher';
import { parseDevOptions, publishPreview, startDevServer } from './dev-server';
import { buildWebApp } from './web-build';

try {
  const options = parseDevOptions();
  const [siteDirectory, webDirectory] = await Promise.all([publishPreview(options), buildWebApp('dev')]);
  const port = await startDevServer({ siteDirectory, webDirectory }, options.isLan);
  console.log(`\nThe guide and the walk simulator are at http://127.0.0.1:${port}`);
} catch (error) {
  console.error(formatError(error));
  process.exit(1);
}
