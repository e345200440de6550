import { router } from 'expo-router';
import Signpost from '@lucide/icons/icons/signpost';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useTrails } from '../downloads/use-trails';
import { CatalogPlaceholder } from './catalog-placeholder';

/** The target of a link that matches nothing, or nothing yet because the trails have not loaded. */
export function NotFoundScreen() {
  const { formatMessage } = useTranslator();
  const hasTrails = useTrails().length > 0;
  return (
    <Screen title={formatMessage('tabs.trails')} hasBackButton>
      {hasTrails ? (
        <EmptyState
          icon={Signpost}
          title={formatMessage('notFound.title')}
          message={formatMessage('notFound.body')}
        >
          <Button label={formatMessage('notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : (
        <CatalogPlaceholder />
      )}
    </Screen>
  );
}
