import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { useAssistantItems } from '../../queries/assistantItems';
import { Chip } from '../ui';
import { listTabItems } from './hubTabs';

/** Opens the hub, and shows how many drafts need the user. */
export function HubButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draftCount = listTabItems(useAssistantItems().data?.items ?? [], 'needsYou').length;
  const label = t('assistant.hub.shortTitle');
  const labelProps =
    draftCount === 0
      ? { label, accessibilityLabel: t('assistant.hub.title') }
      : {
          label: `${label} · ${draftCount}`,
          accessibilityLabel: t('assistant.hub.openWithCount', { draftCount }),
        };

  return (
    <View style={styles.container}>
      <Chip
        {...labelProps}
        icon={draftCount === 0 ? 'grid-outline' : 'hand-left'}
        onPress={() => navigation.navigate('AssistantHub')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: spacing.md },
});
