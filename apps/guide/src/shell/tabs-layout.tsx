import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { router, useIsFocused } from 'expo-router';
import Compass from '@lucide/icons/icons/compass';
import Images from '@lucide/icons/icons/images';
import Route from '@lucide/icons/icons/route';
import Settings from '@lucide/icons/icons/settings';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslator } from '../i18n/language-context';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { READABLE_COLUMN, useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { Deferred } from './deferred';

const TABS = [
  { name: 'index', path: '/', icon: Route, labelKey: 'tabs.trails' },
  { name: 'explore', path: '/explore', icon: Compass, labelKey: 'tabs.explore' },
  { name: 'postcards', path: '/postcards', icon: Images, labelKey: 'tabs.postcards' },
  { name: 'settings', path: '/settings', icon: Settings, labelKey: 'tabs.settings' },
] as const;

/** The width that the longest label needs at 100% text. */
const MIN_TAB_WIDTH = 78;

/** Four tabs in a row, or two rows without icons when large text does not fit. */
function TabBar({ state }: BottomTabBarProps) {
  const { colors, textScale } = useTheme();
  const { formatMessage } = useTranslator();
  const isFocused = useIsFocused();
  const isSingleRow = useWindowDimensions().width / TABS.length >= MIN_TAB_WIDTH * textScale;
  const selectedColor = isSingleRow ? 'action' : 'onAction';
  return (
    <View>
      {isFocused && <Deferred name="NarrationBar" />}
      <View
        role="navigation"
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        <View role="tablist" aria-label={formatMessage('tabs.label')} style={styles.tabs}>
          {TABS.map(({ name, path, icon, labelKey }) => {
            const isSelected = state.routes[state.index]?.name === name;
            const color = isSelected ? selectedColor : 'textMuted';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isSelected}
                onPress={() => router.navigate(path)}
                style={[
                  styles.tab,
                  {
                    width: isSingleRow ? '25%' : '50%',
                    borderColor: isSelected && isSingleRow ? colors.action : 'transparent',
                  },
                  // In two rows, a rule above a tab would look like the underline of the tab over it.
                  isSelected && !isSingleRow && { backgroundColor: colors.action },
                ]}
              >
                {isSingleRow && <Icon glyph={icon} color={color} />}
                <Text variant="small" color={color} maxScale={2}>
                  {formatMessage(labelKey)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

export function TabsLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...READABLE_COLUMN, flexDirection: 'row', flexWrap: 'wrap' },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 6, borderTopWidth: 2 },
});
