import type { Circle } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteCircle,
  useRemoveMember,
  useRenewInviteCode,
} from '../../hooks/use-circles';
import { useMe } from '../../hooks/use-me';
import { showToast } from '../../services/toasts';
import { IconButton } from '../ui/icon-button';
import { type MenuAction, MenuSheet } from './menu-sheet';
import { CircleNameSheet } from './circle-name-sheet';

interface Props {
  circle: Circle;
  /** The user left or deleted it. */
  onGone: () => void;
}

export function CircleMenu({ circle, onGone }: Props): ReactElement {
  const { t } = useTranslation();
  const userId = useMe().id;
  const [shown, setShown] = useState<'menu' | 'name'>();
  const close = (): void => setShown(undefined);
  const renewal = useRenewInviteCode();
  const removal = useRemoveMember();
  const deletion = useDeleteCircle();
  const { id, name } = circle;
  const isOwner = circle.ownerId === userId;

  const rename: MenuAction = {
    icon: 'create-outline',
    label: t('trust.circles.rename'),
    onPress: () => setShown('name'),
  };
  const renew: MenuAction = {
    icon: 'refresh-outline',
    label: t('trust.invite.renew'),
    question: {
      title: t('trust.invite.renewQuestion'),
      message: t('trust.invite.renewEffect'),
    },
    onPress: () =>
      renewal.run(id, { onDone: () => showToast(t('trust.invite.renewed')) }),
  };
  const leave: MenuAction = {
    icon: 'exit-outline',
    colour: 'danger',
    label: t('trust.circles.leave'),
    question: {
      title: t('trust.circles.leaveQuestion'),
      message: [
        t('trust.circles.leaveEffect'),
        isOwner && t('trust.circles.handOver'),
      ]
        .filter(Boolean)
        .join(' '),
    },
    onPress: () => removal.run({ circleId: id, userId }, { onDone: onGone }),
  };
  const remove: MenuAction = {
    icon: 'trash-outline',
    colour: 'danger',
    label: t('trust.circles.delete'),
    question: {
      title: t('trust.circles.deleteQuestion', { name }),
      message: t('trust.circles.deleteEffect'),
    },
    onPress: () => deletion.run(id, { onDone: onGone }),
  };
  const hasOthers = circle.memberCount > 1;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        name={t('trust.circles.options')}
        onPress={() => setShown('menu')}
      />
      <MenuSheet
        isOpen={shown === 'menu'}
        onClose={close}
        title={name}
        actions={
          isOwner
            ? [rename, renew, ...(hasOthers ? [leave] : []), remove]
            : [leave]
        }
      />
      <CircleNameSheet
        circle={circle}
        isOpen={shown === 'name'}
        onClose={close}
      />
    </>
  );
}
