import type { GeoCredit } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useGeoSources } from '../../hooks/use-geo';
import { AppText } from '../ui/app-text';
import { Column } from '../ui/layout';
import { LinkRow } from '../ui/link-row';

const LICENCE_PAGES: Record<GeoCredit, string> = {
  osm: 'https://www.openstreetmap.org/copyright',
  wof: 'https://whosonfirst.org/docs/licenses/',
  geonames: 'https://www.geonames.org/about.html',
  naturalEarth: 'https://www.naturalearthdata.com/about/terms-of-use/',
};
const BUILT_IN: GeoCredit[] = ['geonames', 'naturalEarth'];

/** The sources of this server's map data, each leading to its licence. */
export function MapCredits(): ReactElement {
  const { t } = useTranslation();
  const credits = useGeoSources().data?.credits ?? BUILT_IN;
  return (
    <Column>
      {credits.map((credit) => (
        <LinkRow
          key={credit}
          icon="map-outline"
          label={t(`map.credits.${credit}`)}
          detail={t(`map.licences.${credit}`)}
          onPress={() => void Linking.openURL(LICENCE_PAGES[credit])}
        />
      ))}
      <AppText variant="meta">{t('map.approximate')}</AppText>
    </Column>
  );
}
