import type { AssistantItem } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { Icon, SpringPressable, Text, useTheme } from '../ui';
import { HUB_TAB_ICONS, HUB_TABS, listTabItems, type HubTab } from './hubTabs';

interface HubTabBarProps {
  items: AssistantItem[];
  selectedTab: HubTab;
  onSelectTab: (tab: HubTab) => void;
}

interface TabButtonProps {
  tab: HubTab;
  itemCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, itemCount, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`assistant.hub.tabs.${tab}`);
  const color = isSelected ? 'onPrimary' : 'text';
  const fillStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.buttonBorder };

  return (
    <SpringPressable
      accessibilityRole="tab"
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, fillStyle]}
    >
      <Icon name={HUB_TAB_ICONS[tab]} color={color} size={sizes.iconSmall} />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {itemCount > 0 && (
        <Text variant="label" color={color}>
          {itemCount}
        </Text>
      )}
    </SpringPressable>
  );
}

/** Two rows of two, so that all four labels fit at 320 dp in every language. */
export function HubTabBar({ items, selectedTab, onSelectTab }: HubTabBarProps): ReactNode {
  return (
    <View accessibilityRole="tablist" style={styles.bar}>
      {HUB_TABS.map((tab) => (
        <TabButton
          key={tab}
          tab={tab}
          itemCount={listTabItems(items, tab).length}
          isSelected={tab === selectedTab}
          onPress={() => onSelectTab(tab)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tab: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
});
