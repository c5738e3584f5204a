import type { Person } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useChangeList, usePeople } from '../../hooks/use-people';
import { about } from '../../services/i18n';
import { askToConfirm } from '../../stores/confirmation.store';
import type { IconName } from '../ui/icon';
import { LinkRow } from '../ui/link-row';
import { Sheet } from '../ui/sheet';

export interface PersonAction {
  icon: IconName;
  label: string;
  detail?: string;
  colour?: 'danger';
  onPress: () => void;
}

export interface PersonMenuOptions {
  person: Person;
  /** They ride with this user, or may. */
  canTrust?: boolean;
  /** What else the screen can do with them. */
  extra?: PersonAction;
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
  const isOffline = useIsOffline();
  const changeList = useChangeList();
  const isThem = ({ id }: Person): boolean => id === person.id;
  const isTrusted = usePeople('trusted').data?.some(isThem);
  const isBlocked = usePeople('blocks').data?.some(isThem);

  const trust: PersonAction = {
    icon: isTrusted ? 'shield-outline' : 'shield-checkmark-outline',
    label: t(`trust.trusted.${isTrusted ? 'remove' : 'add'}`, about(person)),
    detail: t(
      `trust.trusted.${isTrusted ? 'removeHint' : 'addHint'}`,
      about(person),
    ),
    onPress: () => changeList('trusted', person, !isTrusted),
  };
  const unblock: PersonAction = {
    icon: 'lock-open-outline',
    label: t('trust.blocks.remove'),
    onPress: () => changeList('blocks', person, false),
  };
  const block: PersonAction = {
    icon: 'ban-outline',
    colour: 'danger',
    label: t('trust.blocks.add'),
    // Undo lifts the block, but can't bring cancelled seats back.
    onPress: async () => {
      const agreed = await askToConfirm({
        title: t('trust.blocks.question', { name }),
        message: t('trust.blocks.effect'),
        action: t('trust.blocks.add'),
        isDestructive: true,
      });
      if (agreed) changeList('blocks', person, true);
    },
  };
  const report: PersonAction = {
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
    <Sheet isOpen={isOpen} onClose={onClose} title={name}>
      {actions.map(({ onPress, ...row }) => (
        <LinkRow
          key={row.icon}
          {...row}
          disabled={isOffline}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
