import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { Language } from '@carpool/common';

/** React Native mirrors `left` by itself in a right-to-left layout. */
export function startAlignment(_language: Language): 'left' | 'right' {
  return 'left';
}

/** A phone takes a new direction only on a reload, so save the language first. */
export async function applyDirection(language: Language): Promise<void> {
  const isRtl = language === 'ar';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL !== isRtl) await reloadAppAsync('The language changed');
}
