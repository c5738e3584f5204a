import type { Language } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../form/choice-field';

interface Props {
  value: Language;
  onChange: (language: Language) => void;
}

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
};

export function LanguageField(props: Props): ReactElement {
  const { t } = useTranslation();
  const options = (['en', 'ar'] as const).map((value) => ({
    value,
    label: LANGUAGE_NAMES[value],
  }));
  return (
    <ChoiceField {...props} label={t('signIn.language')} options={options} />
  );
}
