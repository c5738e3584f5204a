import type { Notice } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { reportError } from '../services/crash-reports';
import type { OpenedNotification } from '../services/device/notification-content';
import { dismissNotification } from '../services/device/notifications';
import { fetchInbox, markRead } from '../services/notices/inbox-service';
import { KEPT_OFFLINE, refreshGroups } from '../services/query-cache';
import { type Paged, usePaged } from './use-paged';

export function useInbox(): Paged<Notice> {
  return usePaged(['inbox'], fetchInbox, { meta: KEPT_OFFLINE });
}

/** Newest first, among the pages loaded. */
export function useUnreadNotices(): Notice[] {
  return useInbox().data?.filter(({ readAt }) => !readAt) ?? [];
}

/** `andOlder` also marks those not loaded. If it fails they stay unread, which needs no toast. */
export function useMarkRead(): (ids: string[], andOlder?: boolean) => void {
  const queries = useQueryClient();
  return useCallback(
    (ids, andOlder) => {
      if (ids.length === 0) return;
      for (const id of ids) dismissNotification(id).catch(reportError);
      markRead(andOlder ? undefined : ids)
        .then(() => refreshGroups(queries, ['inbox']))
        .catch(reportError);
    },
    [queries],
  );
}

/** Goes to a notice's or reminder's screen. */
export function useOpenNotice(): (opened: OpenedNotification) => void {
  const navigation = useNavigation();
  const mark = useMarkRead();
  return useCallback(
    ({ destination, noticeId }) => {
      if (noticeId) mark([noticeId]);
      navigation.dispatch({ type: 'NAVIGATE', payload: destination });
    },
    [navigation, mark],
  );
}
