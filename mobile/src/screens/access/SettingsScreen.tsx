import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSettings } from '../../components/access/AccountSettings';
import { LANGUAGE_NAMES } from '../../components/access/LanguageList';
import { LanguageSheet } from '../../components/access/LanguageSheet';
import { SignOutSheet } from '../../components/access/SignOutSheet';
import { ThemeSheet } from '../../components/access/ThemeSheet';
import { Button, ListGroup, ListRow, QueryState, Screen, Section, Text } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppNavigation } from '../../navigation/routes';
import { usePlatform } from '../../platform/usePlatform';
import { useProfile } from '../../queries/profile';
import { usePreferences } from '../../store/preferencesStore';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { config } = usePlatform();
  const query = useProfile();
  const language = useLanguage();
  const theme = usePreferences((preferences) => preferences.theme);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | 'signOut' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Screen title={t('common.tabs.Settings')} onRefresh={query.refetch}>
      <QueryState query={query}>{(profile) => <AccountSettings profile={profile} />}</QueryState>
      <Section title={t('access.settings.preferences')}>
        <ListGroup>
          <ListRow
            icon="globe"
            tone="violet"
            title={t('access.settings.language')}
            value={LANGUAGE_NAMES[language]}
            onPress={() => setOpenSheet('language')}
          />
          <ListRow
            icon="contrast"
            title={t('access.settings.theme')}
            value={t(`access.themes.${theme}`)}
            onPress={() => setOpenSheet('theme')}
          />
          <ListRow
            icon="notifications"
            tone="pending"
            title={t('access.notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </ListGroup>
      </Section>
      <Section title={t('access.settings.more')}>
        <ListGroup>
          <ListRow
            icon="gift"
            tone="pink"
            title={t('access.settings.points')}
            onPress={() => navigation.navigate('Points')}
          />
          <ListRow
            icon="headset"
            tone="info"
            title={t('access.settings.cases')}
            onPress={() => navigation.navigate('Cases')}
          />
          <ListRow
            icon="help-circle"
            tone="teal"
            title={t('access.help.title')}
            onPress={() => navigation.navigate('Help')}
          />
        </ListGroup>
      </Section>
      <Button
        label={t('access.signOut.label')}
        variant="danger"
        icon="log-out-outline"
        onPress={() => setOpenSheet('signOut')}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('access.settings.version', { version: config.appVersion })}
      </Text>
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <ThemeSheet isOpen={openSheet === 'theme'} onClose={closeSheet} />
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}
