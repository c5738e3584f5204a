import type { Language } from '@carpool/common';
import { useSettings } from '../stores/settings.store';
import { applyDirection } from '../styles/direction';
import { i18n } from './i18n';

export async function switchLanguage(language: Language): Promise<void> {
  // A persisted store's `setState` resolves once it is written, and a reload may follow.
  await useSettings.setState({ language });
  await i18n.changeLanguage(language);
  await applyDirection(language);
}
