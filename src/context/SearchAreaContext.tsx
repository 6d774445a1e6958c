import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import type { LocationAdapter, Position } from '../device/types';
import { usePermission, type Permission } from '../hooks/usePermission';
import { useStoredState } from '../hooks/useStoredState';
import { getStoredValue, setStoredValue } from '../services/storage';
import { createRequiredContext } from './createRequiredContext';
import { useDevice } from './DeviceContext';

export interface City extends Position {
  name: string;
  country: string;
}

export type SearchArea = ({ source: 'device' } & Position) | ({ source: 'city' } & City);

interface SearchAreaContextValue {
  /** The chosen city, else the device's position, else null: the server then uses the user's country. */
  area: SearchArea | null;
  /** `area` as the `lat` and `lng` of a request. */
  position: Position | undefined;
  /** True until it is known whether there is an area. Hold requests meanwhile. */
  isLocating: boolean;
  permission: Permission['status'];
  selectCity: (city: City) => void;
  /** Asks for the permission, or opens Settings if it is blocked. Resolves to whether it is granted. */
  selectDevicePosition: () => Promise<boolean>;
}

const [SearchAreaContext, useSearchArea] = createRequiredContext<SearchAreaContextValue>('SearchAreaContext');

export { useSearchArea };

/** Three decimals are about 100 m: enough for distances, and GPS jitter does not change the query keys. */
async function readRoundedPosition(location: LocationAdapter): Promise<Position> {
  const { lat, lng } = await location.getPosition();
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function SearchAreaProvider({ children }: { children: ReactNode }) {
  const { location } = useDevice();
  const { status: permission, request: requestPermission } = usePermission(location);
  const [city, setCity] = useStoredState<City | null>('account:city', null);

  const positionQuery = useQuery({
    queryKey: ['devicePosition'],
    queryFn: () => readRoundedPosition(location),
    enabled: permission === 'granted' && !city,
    // The last position selects the cached feed on a cold start, before the first fix arrives.
    initialData: () => getStoredValue<Position>('account:position'),
    initialDataUpdatedAt: 0,
    staleTime: 60_000,
    // Offline, a new position would select queries that have no cached data.
    networkMode: 'online',
  });
  const isDenied = permission !== undefined && permission !== 'granted';
  const devicePosition = isDenied ? undefined : positionQuery.data;
  const isLocating = !city && !devicePosition && (permission === undefined || positionQuery.isFetching);

  useEffect(() => {
    if (devicePosition) void setStoredValue('account:position', devicePosition);
  }, [devicePosition]);

  const area = useMemo<SearchArea | null>(() => {
    if (city) return { source: 'city', ...city };
    return devicePosition ? { source: 'device', ...devicePosition } : null;
  }, [city, devicePosition]);
  const position = useMemo(() => (area ? { lat: area.lat, lng: area.lng } : undefined), [area]);

  const { refetch: refetchPosition } = positionQuery;
  const value = useMemo<SearchAreaContextValue>(
    () => ({
      area,
      position,
      isLocating,
      permission,
      selectCity: ({ name, country, lat, lng }) => setCity({ name, country, lat, lng }),
      selectDevicePosition: async () => {
        if ((await requestPermission()) !== 'granted') return false;
        setCity(null);
        void refetchPosition({ cancelRefetch: false });
        return true;
      },
    }),
    [area, position, isLocating, permission, setCity, requestPermission, refetchPosition],
  );

  return <SearchAreaContext value={value}>{children}</SearchAreaContext>;
}
