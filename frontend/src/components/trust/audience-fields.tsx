import type { Audience } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCircles } from '../../hooks/use-circles';
import { useMe } from '../../hooks/use-me';
import { HAS_SERVER } from '../../services/backend';
import { FieldFrame } from '../form/field-frame';
import { SwitchField } from '../form/switch-field';
import { Chip } from '../ui/chip';
import { Fact } from '../ui/fact';
import { Column, Row } from '../ui/layout';

export type AudienceValue = Omit<Audience, 'driverId'>;

interface Props {
  value: AudienceValue;
  onChange: (value: AudienceValue) => void;
  errors?: { circleIds?: string; womenOnly?: string };
}

/** Who may see a ride: everyone or some circles, and for a woman, women only. */
export function AudienceFields({
  value,
  onChange,
  errors,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gender } = useMe();
  const { data: circles } = useCircles();
  if (!HAS_SERVER) return null;

  const isOpen = value.circleIds.length === 0;
  const chosen = value.circleIds.filter(
    (id) => circles?.some((circle) => circle.id === id) ?? true,
  );
  const isForNoOne = !isOpen && chosen.length === 0;
  const choose = (circleIds: string[]): void =>
    onChange({ ...value, circleIds });
  const toggle = (id: string): void =>
    choose(
      chosen.includes(id)
        ? chosen.filter((other) => other !== id)
        : [...chosen, id],
    );
  const openHint = circles?.length === 0 ? 'noCirclesHint' : 'everyoneHint';

  return (
    <Column gap="m">
      <FieldFrame
        label={t('trust.audience.label')}
        hint={t(`trust.audience.${isOpen ? openHint : 'circlesHint'}`)}
        error={
          errors?.circleIds ??
          (isForNoOne ? t('trust.audience.noOne') : undefined)
        }
      >
        <Row wrap role="group" aria-label={t('trust.audience.label')}>
          <Chip
            role="checkbox"
            icon="earth-outline"
            label={t('trust.audience.everyone')}
            chosen={isOpen}
            onPress={() => choose([])}
          />
          {circles?.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              icon="people-outline"
              label={name}
              chosen={chosen.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
          {circles?.length === 0 && (
            <Chip
              icon="add"
              label={t('trust.audience.addCircle')}
              onPress={() => navigation.navigate('Circles')}
            />
          )}
        </Row>
      </FieldFrame>
      {(gender === 'female' || value.womenOnly) && (
        <SwitchField
          label={t('trust.audience.womenOnly')}
          hint={t('trust.audience.womenOnlyHint')}
          value={value.womenOnly}
          onChange={(womenOnly) => onChange({ ...value, womenOnly })}
        />
      )}
      {errors?.womenOnly ? (
        <Fact icon="alert-circle" colour="danger" text={errors.womenOnly} />
      ) : null}
    </Column>
  );
}
