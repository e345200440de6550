import WifiOff from '@lucide/icons/icons/wifi-off';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingState } from '../../ui/loading-state';
import { useServices } from '../services';

/** Shown in place of trails while there are none: loading, never loaded, or an empty guide. */
export function CatalogPlaceholder() {
  const { catalog } = useServices();
  const { formatMessage } = useTranslator();
  const status = useStore(catalog.state, (state) => state.status);
  if (status === 'loading') return <LoadingState />;

  const isUnavailable = status === 'unavailable';
  return (
    <EmptyState
      icon={isUnavailable ? WifiOff : undefined}
      title={formatMessage(isUnavailable ? 'trails.unavailable' : 'trails.empty')}
      message={formatMessage(isUnavailable ? 'trails.unavailable.body' : 'trails.empty.body')}
    >
      <Button label={formatMessage('common.retry')} onPress={catalog.refreshManifest} />
    </EmptyState>
  );
}
