import { splitPlate } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../services/i18n';
import { useLanguage } from '../../stores/settings.store';
import { plateTypo, tidyPlate } from '../../utils/plate-typing';
import { TextField } from '../form/text-field';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Column, Row } from '../ui/layout';
import { PlateBadge } from './plate-badge';

interface Props {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

/** The letters that Egyptian plates are issued with. */
const PLATE_LETTERS = 'أ ب ج د ر س ص ط ع ف ق ل م ن هـ و ى'.split(' ');

/** One box for letters and digits, in either order, with the plate drawn under it. */
export function PlateField({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [showsLetters, setShowsLetters] = useState(false);
  const typo = plateTypo(value);
  const plate = splitPlate(value);
  const type = (typed: string): void =>
    onChange(tidyPlate(typed, value, language));

  return (
    <Column>
      <TextField
        label={t('vehicles.plate')}
        hint={t('vehicles.plateHint')}
        error={typo ? describeProblem(typo) : error}
        value={value}
        onChangeText={type}
        autoCorrect={false}
        autoComplete="off"
      />
      <Row wrap style={{ justifyContent: 'space-between' }}>
        {value && !typo ? <PlateBadge plate={plate} /> : null}
        {!showsLetters && (
          <Button
            kind="link"
            icon="keypad-outline"
            label={t('vehicles.showLetters')}
            onPress={() => setShowsLetters(true)}
          />
        )}
      </Row>
      {showsLetters && (
        <Row wrap gap="xs">
          {PLATE_LETTERS.map((letter) => (
            <Chip
              key={letter}
              label={letter}
              columns={6}
              onPress={() => type(value + letter)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
