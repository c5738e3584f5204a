import type { Circle, Person } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveMember } from '../../hooks/use-circles';
import { useMe } from '../../hooks/use-me';
import { about } from '../../services/i18n';
import { showToast } from '../../services/toasts';
import { PersonLine } from '../trips/person-line';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import type { MenuAction } from './menu-sheet';
import { PersonActions } from './person-actions';

interface Props {
  circle: Circle;
  member: Person;
}

export function MemberCard({ circle, member }: Props): ReactElement {
  const { t } = useTranslation();
  const removal = useRemoveMember();
  const isOwner = useMe().id === circle.ownerId;
  const aboutThem = { name: member.displayName, ...about(member) };
  const remove: MenuAction = {
    icon: 'person-remove-outline',
    colour: 'danger',
    label: t('trust.circles.remove'),
    question: {
      title: t('trust.circles.removeQuestion', aboutThem),
      message: t('trust.circles.removeEffect', aboutThem),
    },
    onPress: () =>
      removal.run(
        { circleId: circle.id, userId: member.id },
        { onDone: () => showToast(t('trust.circles.removed', aboutThem)) },
      ),
  };

  return (
    <Card testID="member">
      <PersonLine person={member}>
        <PersonActions
          person={member}
          canTrust
          extra={isOwner ? remove : undefined}
        />
      </PersonLine>
      {member.id === circle.ownerId && (
        <Fact
          icon="key-outline"
          colour="primary"
          text={t('trust.circles.owner', aboutThem)}
        />
      )}
    </Card>
  );
}
