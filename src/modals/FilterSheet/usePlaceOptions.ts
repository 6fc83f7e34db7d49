import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {listPlaces} from '@/database/pointRepository';
import {
  type PlaceLists,
  createPlaceKey,
  createPlaceSearch,
} from '@/domain/search';
import {useConnection} from '@/hooks/useConnection';

import type {PlaceLevel} from './useFilterSheet';

function listMunicipalities(
  {provinces, municipalities}: PlaceLists,
  province: string | null,
) {
  if (province === null) {
    return municipalities;
  }
  const provinceKey = createPlaceKey(province);
  const listedName = provinces.find(({key}) => key === provinceKey)?.name;
  return municipalities.filter(
    municipality => municipality.province === listedName,
  );
}

/** Lists the places that match `text`. With no `province`, municipalities come from all provinces. */
export function usePlaceOptions(
  level: PlaceLevel,
  province: string | null,
  text: string,
) {
  const connection = useConnection();
  const {data, isError, refetch} = useQuery({
    queryKey: ['points', 'places'],
    queryFn: () => listPlaces(connection),
  });
  const searchPlaces = useMemo(
    () =>
      data &&
      createPlaceSearch(
        level === 'province'
          ? data.provinces
          : listMunicipalities(data, province),
      ),
    [data, level, province],
  );

  return {
    places: searchPlaces?.(text),
    isError,
    retryQuery: () => void refetch(),
  };
}
