import {
  forgetAddresses,
  formatAddress,
  learnAddresses,
} from '../src/services/addresses';
import { i18n } from '../src/services/i18n';
import { useAddresses } from '../src/stores/addresses.store';
import { useSettings } from '../src/stores/settings.store';

const MAADI = { 'Maadi, Cairo': { ar: 'المعادي، القاهرة' } };

async function inLanguage(language, address) {
  useSettings.setState({ language });
  await i18n.changeLanguage(language);
  return formatAddress(address);
}

beforeEach(forgetAddresses);

it.each([
  ['ar', 'Maadi, Cairo', 'المعادي، القاهرة'],
  ['en', 'Maadi, Cairo', 'Maadi, Cairo'],
  ['ar', 'Dropped pin', 'مكان على الخريطة'],
  ['en', 'مكان على الخريطة', 'Dropped pin'],
  ['ar', '12 Road 9, Maadi, Cairo', '12 Road 9, Maadi, Cairo'],
  ['ar', 'constructor', 'constructor'],
])('in %s, shows %s as %s', async (language, address, shown) => {
  learnAddresses(MAADI);
  expect(await inLanguage(language, address)).toBe(shown);
});

it('writes nothing for what it knows, and takes a correction', async () => {
  learnAddresses(MAADI);
  const before = useAddresses.getState();
  learnAddresses({ ...MAADI });
  expect(useAddresses.getState()).toBe(before);
  learnAddresses({ 'Maadi, Cairo': { ar: 'المعادى' } });
  expect(await inLanguage('ar', 'Maadi, Cairo')).toBe('المعادى');
});

it('drops old addresses, but never one that keeps coming', () => {
  learnAddresses({ 'Dokki, Giza': { ar: 'الدقي، الجيزة' }, ...MAADI });
  for (let search = 0; search < 15; search++) {
    const streets = Array.from({ length: 100 }, (_, at) => [
      `Street ${search}-${at}`,
      { ar: 'شارع' },
    ]);
    learnAddresses(Object.fromEntries(streets));
    expect(useAddresses.getState().translations).toMatchObject(MAADI);
    learnAddresses(MAADI);
  }
  const kept = Object.keys(useAddresses.getState().translations);
  expect(kept).toHaveLength(1000);
  expect(kept).not.toContain('Dokki, Giza');
});
