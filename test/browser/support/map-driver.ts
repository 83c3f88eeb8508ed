import { expect, type Locator, type Page } from '@playwright/test';

import type { LatLng } from '@/core/geo/lat-lng';
import type { Point } from '@/core/geo/mercator';
import {
  type Camera,
  getScreenPoint,
  type MapStyle,
  type Viewport,
} from '@/features/map/domain/models/viewport';

const LONG_PRESS_HOLD_MS = 700;
const MOVE_STEP_COUNT = 4;

/** Operates the preview's map. Points are in page coordinates. */
export class MapDriver {
  readonly root: Locator;
  readonly circles: Locator;
  /** Each has `data-color`, `data-lat` and `data-lng`. */
  readonly markers: Locator;
  readonly clusters: Locator;
  readonly highlightedArea: Locator;
  readonly userLocation: Locator;

  constructor(private readonly page: Page) {
    this.root = page.getByTestId('map');
    this.circles = this.root.getByTestId('circle');
    this.markers = this.root.getByTestId('marker');
    this.clusters = this.root.getByTestId('cluster');
    this.highlightedArea = this.root.getByTestId('highlighted-area');
    this.userLocation = this.root.getByTestId('user-location');
  }

  /** Waits for a camera that is at rest, and still is two frames later. */
  async waitUntilIdle(): Promise<void> {
    await expect(this.root).toHaveAttribute('data-idle', 'true');
    await this.page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
    await expect(this.root).toHaveAttribute('data-idle', 'true');
  }

  async getCamera(): Promise<Camera> {
    return (await this.getViewport()).camera;
  }

  async getMapStyle(): Promise<MapStyle> {
    return (await this.root.getAttribute('data-map-style')) as MapStyle;
  }

  async getScreenPoint(position: LatLng): Promise<Point> {
    const { x, y } = getScreenPoint(await this.getViewport(), position);
    const box = (await this.root.boundingBox())!;
    return { x: box.x + x, y: box.y + y };
  }

  async tap({ x, y }: Point): Promise<void> {
    await this.waitUntilIdle();
    await this.page.mouse.click(x, y);
  }

  async longPress({ x, y }: Point): Promise<void> {
    await this.waitUntilIdle();
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    // The page's own timer fires after the map's, however busy the page is.
    await this.page.evaluate(
      (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
      LONG_PRESS_HOLD_MS
    );
    await this.page.mouse.up();
  }

  /** Long-presses `marker` and leaves the pointer down, at the result. */
  async liftMarker(marker: Locator): Promise<Point> {
    await this.waitUntilIdle();
    const box = (await marker.boundingBox())!;
    const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.page.mouse.move(point.x, point.y);
    await this.page.mouse.down();
    await expect(marker).toHaveAttribute('data-lifted', 'true');
    return point;
  }

  async dragMarker(marker: Locator, offset: Point): Promise<void> {
    await this.releasePointer(await this.liftMarker(marker), offset);
  }

  /** Drags the map by `offset`, from beside the centre of the padded area. */
  async pan(offset: Point): Promise<void> {
    const center = await this.getScreenPoint(await this.getCamera());
    // A selected circle's centre handle may be at the centre itself.
    const start = { x: center.x - 50, y: center.y + 30 };
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.releasePointer(start, offset);
    await this.waitUntilIdle();
  }

  private async releasePointer(start: Point, offset: Point): Promise<void> {
    await this.page.mouse.move(start.x + offset.x, start.y + offset.y, {
      steps: MOVE_STEP_COUNT,
    });
    await this.page.mouse.up();
  }

  private async getViewport(): Promise<Viewport> {
    await this.waitUntilIdle();
    return JSON.parse((await this.root.getAttribute('data-viewport'))!);
  }
}
