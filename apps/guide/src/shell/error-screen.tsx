import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useTranslator } from '../i18n/language-context';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

export function ErrorScreen({ retry }: { retry(): void }) {
  const { formatMessage } = useTranslator();
  return (
    <Screen title={formatMessage('app.name')}>
      <EmptyState
        icon={TriangleAlert}
        title={formatMessage('error.title')}
        message={formatMessage('error.body')}
      >
        <Button label={formatMessage('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
