import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpQuestion } from '../../components/access/HelpQuestion';
import { SupportContact } from '../../components/access/SupportContact';
import { ListGroup, ListRow, Notice, Screen, Section } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

const TOPICS = [
  'noCode',
  'newPhone',
  'rail',
  'cardFee',
  'pending',
  'failed',
  'unrecognized',
  'powerToken',
  'limits',
] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('access.help.title')}>
      <ListGroup>
        <ListRow
          icon="lock-closed"
          tone="error"
          title={t('access.welcome.lostPhone')}
          subtitle={t('access.help.lockHint')}
          onPress={() => navigation.navigate('AccountLock')}
        />
      </ListGroup>
      <Section title={t('access.help.questions')}>
        <ListGroup>
          {TOPICS.map((topic) => (
            <HelpQuestion
              key={topic}
              question={t(`access.help.topics.${topic}.question`)}
              answer={t(`access.help.topics.${topic}.answer`)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('access.help.contact')}>
        <SupportContact />
        <Notice tone="neutral" icon="shield-checkmark" message={t('access.help.safety')} />
      </Section>
    </Screen>
  );
}
