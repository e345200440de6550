import BatteryWarning from '@lucide/icons/icons/battery-exclamation-point';
import { useState } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { AnalyticsSetting } from '../analytics/analytics-setting';
import { useServices } from '../services';

export function PermissionsPrimer() {
  const { location, settings } = useServices();
  const { formatMessage } = useTranslator();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestPermission(scope: 'foreground' | 'background'): Promise<void> {
    setIsRequesting(true);
    const isGranted = await location.requestPermission(scope);
    await settings.updateSettings({
      onboardingStep: 'done',
      backgroundTracking: isGranted && scope === 'background',
    });
  }

  return (
    <Screen title={formatMessage('onboarding.title')} titlePosition="content">
      <Text>{formatMessage('onboarding.location')}</Text>
      <Text>{formatMessage('onboarding.withoutLocation')}</Text>
      <Banner
        tone="warning"
        icon={BatteryWarning}
        title={formatMessage('onboarding.battery')}
        message={formatMessage(location.supportsBackground ? 'onboarding.background' : 'onboarding.screenOn')}
      />
      <AnalyticsSetting />
      <View style={{ gap: SPACING.sm, marginTop: 'auto' }}>
        <Button
          label={formatMessage('onboarding.allowForeground')}
          disabled={isRequesting}
          onPress={() => requestPermission('foreground')}
        />
        {location.supportsBackground && (
          <Button
            variant="secondary"
            label={formatMessage('onboarding.allowBackground')}
            disabled={isRequesting}
            onPress={() => requestPermission('background')}
          />
        )}
        <Button
          variant="quiet"
          label={formatMessage('onboarding.notNow')}
          onPress={() => settings.updateSettings({ onboardingStep: 'done' })}
        />
      </View>
    </Screen>
  );
}
