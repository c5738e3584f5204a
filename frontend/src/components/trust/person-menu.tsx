import type { NamedPerson } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useChangeList, usePeople } from '../../hooks/use-people';
import { about } from '../../services/i18n';
import { type MenuAction, MenuSheet } from './menu-sheet';

export interface PersonMenuOptions {
  person: NamedPerson;
  /** They ride with this user, or may. */
  canTrust?: boolean;
  /** What else the screen can do with them. */
  extra?: MenuAction;
}

interface Props extends PersonMenuOptions {
  isOpen: boolean;
  onClose: () => void;
  onReport: () => void;
}

export function PersonMenu({
  person,
  canTrust,
  extra,
  isOpen,
  onClose,
  onReport,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().name(person);
  const changeList = useChangeList();
  const isThem = ({ id }: NamedPerson): boolean => id === person.id;
  const isTrusted = usePeople('trusted').data?.some(isThem);
  const isBlocked = usePeople('blocks').data?.some(isThem);

  const trust: MenuAction = {
    icon: isTrusted ? 'shield-outline' : 'shield-checkmark-outline',
    label: t(`trust.trusted.${isTrusted ? 'remove' : 'add'}`, about(person)),
    detail: t(
      `trust.trusted.${isTrusted ? 'removeHint' : 'addHint'}`,
      about(person),
    ),
    onPress: () => changeList('trusted', person, !isTrusted),
  };
  const unblock: MenuAction = {
    icon: 'lock-open-outline',
    label: t('trust.blocks.remove'),
    onPress: () => changeList('blocks', person, false),
  };
  const block: MenuAction = {
    icon: 'ban-outline',
    colour: 'danger',
    label: t('trust.blocks.add'),
    // Undo lifts the block, but can't bring cancelled seats back.
    question: {
      title: t('trust.blocks.question', { name }),
      message: t('trust.blocks.effect'),
    },
    onPress: () => changeList('blocks', person, true),
  };
  const report: MenuAction = {
    icon: 'flag-outline',
    colour: 'danger',
    label: t('trust.report.open'),
    onPress: onReport,
  };
  const actions = [
    ...(canTrust && !isBlocked ? [trust] : []),
    ...(extra ? [extra] : []),
    isBlocked ? unblock : block,
    report,
  ];

  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title={name}
      actions={actions}
    />
  );
}
