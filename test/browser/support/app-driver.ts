import { expect, type Locator, type Page } from '@playwright/test';

import type { LatLng } from '@/core/geo/lat-lng';

import { MapDriver } from './map-driver';

/** The preview's URL options. `undefined` removes a default. */
export type PreviewOptions = Readonly<Record<string, string | undefined>>;

interface CircleFields {
  readonly radius: string;
  readonly unit?: string;
  readonly label?: string;
  readonly color?: string;
  readonly center?: LatLng;
}

const STORAGE_SETTLE_MS = 300;

/** Operates the preview as a user does, by accessible names. */
export class AppDriver {
  readonly map: MapDriver;
  private options: PreviewOptions = {};

  constructor(readonly page: Page) {
    this.map = new MapDriver(page);
  }

  /** Opens the map, by default as a free user with no server. */
  async open(options: PreviewOptions = {}): Promise<void> {
    this.options = { entitlement: 'none', ...options };
    const entries = Object.entries(this.options).filter(
      ([, value]) => value !== undefined
    );
    await this.page.goto(`/?${new URLSearchParams(entries as string[][])}`);
    await this.map.waitUntilIdle();
  }

  /** Launches again on the same storage, with `changes` to the options. */
  async restart(changes: PreviewOptions = {}): Promise<void> {
    await this.page.waitForTimeout(STORAGE_SETTLE_MS);
    await this.open({ ...this.options, ...changes });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** Picks a segment, swatch or map style. */
  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Presses a button of the open dialog. */
  async confirmDialog(name: string): Promise<void> {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async fillCircleEditor(fields: CircleFields): Promise<void> {
    await this.getField('Radius').fill(fields.radius);
    await this.selectOption(fields.unit ?? 'km');
    if (fields.label) await this.getField('Label').fill(fields.label);
    if (fields.color) await this.selectOption(fields.color);
    if (fields.center) {
      await this.selectOption('Coordinates');
      await this.getField('Latitude').fill(String(fields.center.lat));
      await this.getField('Longitude').fill(String(fields.center.lng));
    }
  }

  /** Leaves the map centred on the new circle, with no sheet open. */
  async addCircle(fields: CircleFields): Promise<void> {
    await this.pressButton('Add circle');
    await this.fillCircleEditor(fields);
    await this.pressButton('Save');
    await expect(this.getButton('Add circle')).toBeVisible();
    await this.map.waitUntilIdle();
  }

  /** Taps the map at `position`, by default at the map centre. */
  async tapMap(position?: LatLng): Promise<void> {
    await this.map.tap(
      await this.map.getScreenPoint(position ?? (await this.map.getCamera()))
    );
  }

  /** Pulls the open sheet up. A tablet's side panel is always expanded. */
  async expandSheet(): Promise<void> {
    await expect(this.getButton('Close')).toBeVisible();
    if ((await this.getButton('Show more').count()) === 0) return;
    await this.pressButton('Show more');
    await expect(this.getButton('Show less')).toBeVisible();
  }
}
