import type { ScheduleEffect } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { AppText } from '../ui/app-text';
import { Banner } from '../ui/banner';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';

const OUTCOMES = [
  { name: 'updated', icon: 'create-outline', colour: 'primary' },
  { name: 'created', icon: 'add-circle-outline', colour: 'success' },
  { name: 'cancelled', icon: 'close-circle-outline', colour: 'danger' },
] as const;

/** What an edit would do by itself: to the trips with no riders, and to the regulars' new days. */
export function EffectSummary({
  effect,
}: {
  effect: ScheduleEffect;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const outcomes = OUTCOMES.filter(({ name }) => effect[name].length > 0);
  return (
    <>
      {outcomes.length === 0 && effect.kept.length === 0 && (
        <AppText centred>{t('schedules.effect.none')}</AppText>
      )}
      {outcomes.map(({ name, icon, colour }) => {
        const dates = [
          ...new Set(effect[name].map(({ localDate }) => localDate)),
        ];
        return (
          <Row key={name} gap="m">
            <Icon name={icon} size={24} colour={colour} />
            <Column grow gap="none">
              <AppText bold colour="heading">
                {t(`schedules.effect.${name}`, { count: effect[name].length })}
              </AppText>
              <AppText variant="meta">
                {name === 'updated'
                  ? t('schedules.marks.empty')
                  : t('common.list', { items: dates.map(format.date) })}
              </AppText>
            </Column>
          </Row>
        );
      })}
      {(['mustConfirm', 'shutOut'] as const)
        .filter((name) => effect[name].length > 0)
        .map((name) => (
          <Banner
            key={name}
            icon="alert-circle"
            colour="pin"
            text={t(`schedules.effect.${name}`, {
              names: words.riders(effect[name]),
            })}
          />
        ))}
    </>
  );
}
