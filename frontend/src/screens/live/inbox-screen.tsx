import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/notices/notice-card';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { useInbox, useMarkRead, useUnreadNotices } from '../../hooks/use-inbox';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inbox = useInbox();
  const unread = useUnreadNotices();
  const mark = useMarkRead();

  // On leaving, so that new notices stand out for the whole visit.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        mark(
          unread.map(({ id }) => id),
          true,
        ),
      ),
    [navigation, mark, unread],
  );

  return (
    <Screen fill title={t('notices.inbox')}>
      <QueryList
        query={inbox}
        items={inbox.data}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notices.none')}
            hint={t('notices.noneHint')}
          />
        }
      />
    </Screen>
  );
}
