import { LANGUAGE_NAMES, LANGUAGES } from '@trails/content';
import { router } from 'expo-router';
import Info from '@lucide/icons/icons/info';
import { View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { ChoiceGroup, type Choice } from '../../ui/choice-group';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { AnalyticsSetting } from '../analytics/analytics-setting';
import { StorageSettings } from '../downloads/storage-settings';
import { useServices } from '../services';
import { BackgroundTrackingSetting } from '../walk/background-tracking-setting';
import { EraseProgressButton } from './erase-progress-button';
import { TEXT_SCALES, type Settings } from './settings-store';
import { useSetting } from './use-setting';

const LANGUAGE_CHOICES = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  language,
}));
const TEXT_SCALE_CHOICES = TEXT_SCALES.map((scale) => ({ value: scale, label: `${scale * 100}%` }));

interface SettingProps<Name> {
  name: Name;
  label: string;
  description?: string;
}

function SwitchSetting({ name, ...props }: SettingProps<'autoPlay' | 'highContrast' | 'reduceMotion'>) {
  const { settings } = useServices();
  return (
    <SwitchRow
      {...props}
      value={useSetting(name)}
      onChange={(value) => settings.updateSettings({ [name]: value })}
    />
  );
}

function ChoiceSetting<Name extends keyof Settings>(
  props: SettingProps<Name> & { choices: Choice<Settings[Name]>[] },
) {
  const { name, label, description, choices } = props;
  const { settings } = useServices();
  const value = useSetting(name);
  return (
    <View style={{ gap: SPACING.sm, paddingVertical: SPACING.xs }}>
      <Text variant="label">{label}</Text>
      <ChoiceGroup
        label={label}
        choices={choices}
        value={value}
        onChange={(chosen) => settings.updateSettings({ [name]: chosen })}
      />
      {description !== undefined && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </View>
  );
}

export function SettingsScreen() {
  const { formatMessage } = useTranslator();
  return (
    <Screen title={formatMessage('tabs.settings')}>
      <ChoiceSetting name="language" label={formatMessage('settings.language')} choices={LANGUAGE_CHOICES} />
      <Section title={formatMessage('settings.accessibility')}>
        <ChoiceSetting
          name="textScale"
          label={formatMessage('settings.textSize')}
          choices={TEXT_SCALE_CHOICES}
        />
        <SwitchSetting name="highContrast" label={formatMessage('settings.highContrast')} />
        <SwitchSetting name="reduceMotion" label={formatMessage('settings.reduceMotion')} />
      </Section>
      <Section title={formatMessage('settings.walking')}>
        <SwitchSetting name="autoPlay" label={formatMessage('settings.autoPlay')} />
        <BackgroundTrackingSetting />
        <ChoiceSetting
          name="sensitivity"
          label={formatMessage('settings.sensitivity')}
          description={formatMessage('settings.sensitivity.description')}
          choices={[
            { value: 'standard', label: formatMessage('settings.sensitivity.standard') },
            { value: 'wide', label: formatMessage('settings.sensitivity.wide') },
          ]}
        />
      </Section>
      <Section title={formatMessage('settings.storage')}>
        <StorageSettings />
      </Section>
      <Section title={formatMessage('settings.privacy')}>
        <AnalyticsSetting />
        <EraseProgressButton />
      </Section>
      <Button
        variant="secondary"
        icon={Info}
        label={formatMessage('about.title')}
        onPress={() => router.push('/about')}
      />
    </Screen>
  );
}
