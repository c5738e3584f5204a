import type { Language } from '@carpool/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const RELOADED_FOR = 'direction-reloaded-for';

/** React Native mirrors `left` by itself in a right-to-left layout. */
export function startAlignment(_language: Language): 'left' | 'right' {
  return 'left';
}

/** A phone takes a new direction only on a reload, so save the language first. */
export async function applyDirection(language: Language): Promise<void> {
  const isRtl = language === 'ar';
  // Left allowed, a phone set to Arabic would mirror the English too.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL === isRtl) return AsyncStorage.removeItem(RELOADED_FOR);

  // Every start comes here, and a build whose config fixes the direction never flips.
  if ((await AsyncStorage.getItem(RELOADED_FOR)) === language) return;
  await AsyncStorage.setItem(RELOADED_FOR, language);
  await reloadAppAsync('The language changed');
}
