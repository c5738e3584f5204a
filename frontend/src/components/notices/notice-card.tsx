import {
  callsTripsOff,
  type Notice,
  type NoticeKind,
  wallClockAtOffset,
} from '@carpool/common';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useOpenNotice } from '../../hooks/use-inbox';
import { useAskAgain } from '../../hooks/use-requests';
import { destinationOf } from '../../services/notices/destination';
import { wordNotice } from '../../services/notices/wording';
import { showToast } from '../../services/toasts';
import { useServerClock } from '../../stores/clock.store';
import type { ColourName } from '../../styles/tokens';
import { ExtendButton } from '../schedules/extend-button';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import type { IconName } from '../ui/icon';
import { Row } from '../ui/layout';
import { NoticeRow } from './notice-row';

type Look = [IconName, ColourName];

const ASKED: Look = ['person-add-outline', 'primary'];
const AGREED: Look = ['checkmark-circle-outline', 'success'];
const LOST: Look = ['close-circle-outline', 'danger'];
const CHANGED: Look = ['alert-circle-outline', 'pin'];
const OFFERED: Look = ['car-outline', 'primary'];

const LOOKS: Record<NoticeKind, Look> = {
  request_received: ASKED,
  standing_seat_received: ASKED,
  request_accepted: AGREED,
  rider_joined: AGREED,
  standing_seat_accepted: AGREED,
  request_declined: LOST,
  request_cancelled: LOST,
  request_expired: LOST,
  rider_removed: LOST,
  trip_cancelled: LOST,
  standing_seat_declined: LOST,
  standing_seat_ended: LOST,
  trip_changed: CHANGED,
  schedule_changed: CHANGED,
  schedule_ending: CHANGED,
  standing_seat_unbooked: CHANGED,
  standing_seat_needs_confirming: CHANGED,
  circle_left: CHANGED,
  seat_freed: OFFERED,
  ride_alert: OFFERED,
  trip_started: ['navigate-outline', 'success'],
};

function AskAgainButton({
  requestId,
  onAsked,
}: {
  requestId: string;
  onAsked: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const ask = useAskAgain();
  const onDone = (): void => {
    showToast(t('notices.askedAgain'));
    onAsked();
  };
  return (
    <Button
      writes
      kind="outline"
      label={t('notices.askAgain')}
      busy={ask.isPending}
      onPress={() => ask.run(requestId, { onDone })}
    />
  );
}

export function NoticeCard({
  notice,
  onDismiss,
  children,
}: {
  notice: Notice;
  /** Makes it a banner, with a cross in place of its time. */
  onDismiss?: () => void;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openNotice = useOpenNotice();
  const offset = useServerClock(({ offsetMinutes }) => offsetMinutes);
  const { id, kind, readAt, requestId, scheduleId } = notice;
  const [icon, colour] = callsTripsOff(notice) ? LOST : LOOKS[kind];
  const sentAt = wallClockAtOffset(Date.parse(notice.createdAt), offset);
  const open = (): void =>
    openNotice({
      destination: destinationOf(notice),
      noticeId: readAt ? undefined : id,
    });
  return (
    <Card testID="notice">
      <NoticeRow
        icon={icon}
        colour={colour}
        wording={wordNotice(notice)}
        onPress={open}
        onDismiss={onDismiss}
      >
        {!onDismiss && (
          <Row>
            <AppText grow variant="caption" colour="textMuted">
              {format.departure(sentAt)}
            </AppText>
            {!readAt && (
              <Fact
                icon="ellipse"
                colour="primary"
                text={t('notices.unread')}
              />
            )}
          </Row>
        )}
      </NoticeRow>
      {kind === 'seat_freed' && requestId && !readAt && (
        <AskAgainButton requestId={requestId} onAsked={open} />
      )}
      {kind === 'schedule_ending' && scheduleId && (
        <ExtendButton scheduleId={scheduleId} />
      )}
      {children}
    </Card>
  );
}
