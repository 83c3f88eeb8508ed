import { type LatLng, roundPosition } from '@/core/geo/lat-lng';
import { getDestination, RADIANS_PER_DEGREE } from '@/core/geo/sphere';
import {
  createCircle,
  createMarker,
} from '@/features/map/domain/models/item-factory';
import type { MapItem } from '@/features/map/domain/models/map-item';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

export const CITY_CENTER: LatLng = { lat: 37.77, lng: -122.3 };

const CITY_RADIUS_METERS = 25_000;
const FIRST_TIMESTAMP_MS = Date.UTC(2026, 0, 1);
const COLORS = Object.values(SWATCH_COLORS);
const AREA_NAMES = ['Harbour', 'Müller', 'North', 'Old Town', 'São Bento'];
const SITE_NAMES = ['café', 'clinic', 'depot', 'kiosk', 'school', 'store'];

/** Produces the same items for the same `seed`. */
export class ItemGenerator {
  private itemCount = 0;

  constructor(private seed: number) {}

  /** Returns a number in [0, 1), by the xorshift32 algorithm. */
  getRandom(): number {
    this.seed ^= this.seed << 13;
    this.seed ^= this.seed >>> 17;
    this.seed ^= this.seed << 5;
    return (this.seed >>> 0) / 2 ** 32;
  }

  /** Uniform on the sphere. */
  getWorldPosition(): LatLng {
    return roundPosition({
      lat: Math.asin(2 * this.getRandom() - 1) / RADIANS_PER_DEGREE,
      lng: 360 * this.getRandom() - 180,
    });
  }

  /** Within 25 km of {@link CITY_CENTER}, and denser towards it. */
  getCityPosition(): LatLng {
    const distanceMeters = CITY_RADIUS_METERS * this.getRandom() ** 0.75;
    return roundPosition(
      getDestination(CITY_CENTER, distanceMeters, 360 * this.getRandom())
    );
  }

  /** Log-uniform between `minKm` and `maxKm`. */
  getRadiusKm(minKm: number, maxKm: number): number {
    return Number((minKm * (maxKm / minKm) ** this.getRandom()).toFixed(3));
  }

  /** Returns a circle, or a marker when `radiusKm` is undefined. */
  createItem(
    position: LatLng,
    radiusKm?: number,
    label = this.createLabel(),
    color = this.pickValue(COLORS) ?? SWATCH_COLORS.red
  ): MapItem {
    this.itemCount += 1;
    const createdAt = new Date(FIRST_TIMESTAMP_MS + 1000 * this.itemCount);
    const fields = {
      id: this.createId(),
      position,
      label,
      color,
      createdAt: createdAt.toISOString(),
    };
    if (radiusKm === undefined) return createMarker(fields);
    const radius = { radiusValue: String(radiusKm), unit: 'km' } as const;
    return createCircle({ ...fields, radius, zIndex: this.itemCount });
  }

  createId(): string {
    const getHex = (length: number): string =>
      Math.floor(this.getRandom() * 16 ** length)
        .toString(16)
        .padStart(length, '0');
    const parts = [getHex(8), getHex(4), `4${getHex(3)}`, `8${getHex(3)}`];
    return [...parts, getHex(6) + getHex(6)].join('-');
  }

  private createLabel(): string | null {
    const words = [this.pickValue(AREA_NAMES), this.pickValue(SITE_NAMES)];
    return [...words, this.itemCount + 1].join(' ');
  }

  private pickValue<Value>(values: readonly Value[]): Value | undefined {
    return values[Math.floor(this.getRandom() * values.length)];
  }
}
