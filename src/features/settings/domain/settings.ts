import type { RadiusUnit } from '@/features/map/domain/models/radius';
import type { SwatchColor } from '@/features/map/domain/models/swatch';
import type { Camera, MapStyle } from '@/features/map/domain/models/viewport';

export interface Settings {
  readonly mapStyle: MapStyle;
  readonly defaultUnit: RadiusUnit;
  readonly defaultMarkerColor: SwatchColor;
  readonly fillEnabled: boolean;
  readonly lastCamera: Camera;
}
