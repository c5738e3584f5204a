// The web's map. MapLibre is large, so it is fetched when the first map shows.
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGeoSources } from '../../hooks/use-geo';
import { untilLoaded } from '../../services/query-cache';
import { EmptyState } from '../ui/states';
import { CreditLine } from './credit-line';
import type { SurfaceProps } from './map-props';

export function MapSurface(props: SurfaceProps): ReactElement | null {
  const { t } = useTranslation();
  const sources = useGeoSources().data;
  const { data: library, errorUpdateCount } = useQuery({
    queryKey: ['geo', 'map-library'],
    queryFn: () => import('./web/libre-map'),
    structuralSharing: false,
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    refetchInterval: untilLoaded,
  });
  if (!library && errorUpdateCount > 0) {
    return <EmptyState icon="map-outline" title={t('map.unavailable')} />;
  }
  if (!library) return null;
  return (
    <>
      <library.LibreMap {...props} roadsVersion={sources?.roadsVersion} />
      {sources ? (
        <CreditLine
          credits={sources.credits.filter((credit) => credit !== 'wof')}
        />
      ) : null}
    </>
  );
}
