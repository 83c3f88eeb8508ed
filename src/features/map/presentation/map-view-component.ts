import type { ComponentType, RefAttributes } from 'react';

import type { MapAdapterProps, MapViewHandle } from '../domain/map-view';

export type MapViewComponent = ComponentType<
  MapAdapterProps & RefAttributes<MapViewHandle>
>;
