// An address is stored as its author picked it, and shown in the reader's language.
import type { AddressTranslations, RoutePoints } from '@carpool/common';
import { useAddresses } from '../stores/addresses.store';
import { useSettings } from '../stores/settings.store';
import { i18n } from './i18n';

const KEPT = 1000;

/** Call it before the addresses are shown: nothing redraws for it. */
export function learnAddresses(sent: AddressTranslations = {}): void {
  const known = Object.entries(useAddresses.getState().translations);
  // Only the older half is renewed, so that most replies write nothing to the phone.
  const recent = new Map(known.slice(-KEPT / 2));
  const isRecent = ([address, { en, ar }]: (typeof known)[number]): boolean =>
    recent.get(address)?.en === en && recent.get(address)?.ar === ar;
  const news = Object.entries(sent);
  if (news.every(isRecent)) return;
  const others = known.filter(([address]) => !(address in sent));
  useAddresses.setState({
    translations: Object.fromEntries([...others, ...news].slice(-KEPT)),
  });
}

export function forgetAddresses(): void {
  useAddresses.setState({ translations: {} });
}

/** For showing only: forms keep and send the address as it came. A user's own words come back unchanged. */
export function formatAddress(address: string): string {
  const { language } = useSettings.getState();
  const other = language === 'ar' ? 'en' : 'ar';
  if (address === i18n.getResource(other, 'translation', 'map.droppedPin'))
    return i18n.t('map.droppedPin');
  return useAddresses.getState().translations[address]?.[language] ?? address;
}

export function formatRoute({
  fromAddress,
  toAddress,
}: Pick<RoutePoints, 'fromAddress' | 'toAddress'>): string {
  return i18n.t('common.route', {
    from: formatAddress(fromAddress),
    to: formatAddress(toAddress),
  });
}
