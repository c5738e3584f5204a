import type { Language } from '@carpool/common';

export function startAlignment(language: Language): 'left' | 'right' {
  return language === 'ar' ? 'right' : 'left';
}

export async function applyDirection(language: Language): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = language === 'ar' ? 'rtl' : 'ltr';
}
