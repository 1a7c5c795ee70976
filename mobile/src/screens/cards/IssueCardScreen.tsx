import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardFace } from '../../components/cards/CardFace';
import {
  Button,
  ErrorNotice,
  FactRow,
  Introduction,
  Screen,
  Surface,
  Text,
  useToast,
  Wordmark,
} from '../../components/ui';
import { sizes } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { useIssueCard } from '../../queries/issuedCards';
import { useProfile } from '../../queries/profile';

export function IssueCardScreen({ navigation }: ScreenProps<'IssueCard'>): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { data: profile, isLoading: isProfileLoading } = useProfile();
  const issuance = useIssueCard();
  const isVerified = profile?.kycStatus === 'verified';

  function handleIssue(): void {
    issuance.mutate(undefined, {
      onSuccess(card) {
        showSuccess(t('cards.issue.issued'));
        navigation.replace('CardDetail', { cardId: card.id });
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={issuance.error} />
      <Button
        label={t(isVerified ? 'cards.issue.action' : 'cards.verifyToContinue')}
        isLoading={isProfileLoading || issuance.isPending}
        requiresNetwork
        onPress={isVerified ? handleIssue : () => navigation.navigate('Verification')}
      />
    </>
  );

  return (
    <Screen title={t('cards.issue.title')} footer={footer}>
      <CardFace
        gradient="green"
        header={<Wordmark color="onNavy" size={sizes.iconLarge} />}
        footer={
          <Text variant="bodyStrong" color="onNavy">
            {isVerified ? profile.name : t('cards.issue.holderPlaceholder')}
          </Text>
        }
      />
      <Introduction heading={t('cards.issue.heading')} message={t('cards.issue.message')} />
      <Surface>
        {!isVerified && <FactRow icon="person-circle" text={t('cards.issue.verification')} />}
        <FactRow icon="pricetag" text={t('cards.issue.free')} />
        <FactRow icon="snow" text={t('cards.issue.controls')} />
      </Surface>
    </Screen>
  );
}
