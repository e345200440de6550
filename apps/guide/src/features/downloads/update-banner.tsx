import RefreshCw from '@lucide/icons/icons/refresh-cw';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTranslator } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useIsOnline } from '../catalog/use-is-online';
import { useServices } from '../services';
import { appendSize } from './download-labels';

export function UpdateBanner() {
  const { downloads } = useServices();
  const translator = useTranslator();
  const { formatMessage } = translator;
  const summary = useStore(downloads.state, useShallow(downloads.getUpdateSummary));
  const shouldMeasure = useIsOnline() && !summary.isSizeKnown;

  useEffect(() => {
    if (shouldMeasure) void downloads.measureUpdates();
  }, [downloads, shouldMeasure]);

  if (summary.trailCount === 0) return null;
  const hasNewFiles = !summary.isSizeKnown || summary.bytesTotal > 0;
  return (
    <Banner
      icon={RefreshCw}
      title={formatMessage('downloads.updates.title', { count: summary.trailCount })}
      message={formatMessage(hasNewFiles ? 'downloads.updates.message' : 'downloads.updates.noNewFiles')}
    >
      <Button
        variant="secondary"
        label={appendSize(translator, formatMessage('downloads.updateAll'), summary)}
        onPress={downloads.updateAllDownloads}
      />
    </Banner>
  );
}
