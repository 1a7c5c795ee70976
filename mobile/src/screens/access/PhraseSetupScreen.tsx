import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhraseCheckForm } from '../../components/access/PhraseCheckForm';
import { PhraseWordGrid } from '../../components/access/PhraseWordGrid';
import { Button, Introduction, Notice, Screen, SecretContent } from '../../components/ui';
import { usePlatform } from '../../platform/usePlatform';
import { generateRecoveryPhrase } from '../../services/recoveryPhrase';

/** The phrase exists only in this screen's state: never in route parameters or storage. */
export function PhraseSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { random } = usePlatform();
  const [phrase] = useState(() => generateRecoveryPhrase(random));
  const [isChecking, setIsChecking] = useState(false);

  if (isChecking) {
    return <PhraseCheckForm phrase={phrase} onBack={() => setIsChecking(false)} />;
  }
  return (
    <Screen
      title={t('access.methods.phrase')}
      footer={<Button label={t('access.phrase.written')} onPress={() => setIsChecking(true)} />}
    >
      <Introduction heading={t('access.phrase.heading')} message={t('access.phrase.message')} />
      <SecretContent>
        <PhraseWordGrid words={phrase.words} />
      </SecretContent>
      <Notice tone="pending" icon="warning" message={t('access.phrase.warning')} />
    </Screen>
  );
}
