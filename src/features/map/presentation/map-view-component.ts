import type { ComponentType, RefAttributes } from 'react';

import type { MapViewHandle, MapViewProps } from '../domain/map-view';

export type MapViewComponent = ComponentType<
  MapViewProps & RefAttributes<MapViewHandle>
>;
