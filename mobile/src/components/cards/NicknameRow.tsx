import type { Card } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '../ui';
import { NicknameForm } from './NicknameForm';

interface NicknameRowProps {
  card: Card;
}

export function NicknameRow({ card }: NicknameRowProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="pencil"
        tone="pending"
        title={t('cards.nickname.title')}
        subtitle={card.nickname ?? t('cards.nickname.none')}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isOpen={isEditing}
        title={t('cards.nickname.title')}
        onClose={() => setIsEditing(false)}
      >
        <NicknameForm card={card} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
