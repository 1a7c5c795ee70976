import { formatPhoneNumber } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../constants/theme';
import { usePlatform } from '../../platform/usePlatform';
import { useSupportContact } from '../../queries/supportContact';
import { ListGroup, ListRow, Notice, QueryState, Skeleton, useCopyText } from '../ui';

export function SupportContact(): ReactNode {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const copyText = useCopyText();
  const query = useSupportContact();

  /** A phone with no dialler or mail app gets the address on the clipboard. */
  function openAddress(scheme: 'tel' | 'mailto', address: string): void {
    links.openUrl(`${scheme}:${address.replace(/\s/g, '')}`).catch(() => copyText(address));
  }

  return (
    <QueryState query={query} skeleton={<Skeleton height={sizes.mark} />}>
      {({ phone, email }) =>
        phone || email ? (
          <ListGroup>
            {phone && (
              <ListRow
                icon="call"
                tone="success"
                title={t('access.help.call')}
                subtitle={formatPhoneNumber(phone)}
                onPress={() => openAddress('tel', phone)}
              />
            )}
            {email && (
              <ListRow
                icon="mail"
                tone="info"
                title={t('access.help.email')}
                subtitle={email}
                onPress={() => openAddress('mailto', email)}
              />
            )}
          </ListGroup>
        ) : (
          <Notice message={t('access.help.noContact')} />
        )
      }
    </QueryState>
  );
}
