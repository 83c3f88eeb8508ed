import { z } from 'zod';

import { MAX_LATITUDE, MAX_LONGITUDE } from '@/core/geo/lat-lng';
import { parseJson } from '@/core/storage/parse-json';
import { RADIUS_UNITS } from '@/features/map/domain/models/radius';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';
import { clampZoom, MAP_STYLES } from '@/features/map/domain/models/viewport';

import type { Settings } from '../domain/settings';
import type { SettingsReadResult } from '../domain/settings-repository';

export const SETTINGS_KEY = 'settings';

const FORMAT_VERSION = 1;

const recordSchema = z.object({
  version: z.int().positive(),
  settings: z.unknown().optional(),
});

const fieldsSchema = z.record(z.string(), z.unknown());

const settingsSchema = z
  .object({
    mapStyle: z.enum(MAP_STYLES),
    defaultUnit: z.enum(RADIUS_UNITS),
    defaultMarkerColor: z.enum(SWATCH_COLORS),
    fillEnabled: z.boolean(),
    lastCamera: z.object({
      lat: z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE),
      lng: z.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE),
      zoom: z.number().transform(clampZoom),
    }),
  })
  .partial();

export function serializeSettings(settings: Partial<Settings>): string {
  return JSON.stringify({ version: FORMAT_VERSION, settings });
}

/** Validates each field by itself, so that a bad one loses no other. */
export function parseSettings(text: string): SettingsReadResult {
  const record = recordSchema.safeParse(parseJson(text)).data;
  if (record && record.version > FORMAT_VERSION) {
    return { status: 'newerVersion' };
  }
  const fields = fieldsSchema.safeParse(record?.settings).data;
  if (!fields) return { status: 'recovered', settings: {} };

  let settings: Partial<Settings> = {};
  let status: 'loaded' | 'recovered' = 'loaded';
  for (const [name, value] of Object.entries(fields)) {
    const field = settingsSchema.safeParse({ [name]: value });
    if (!field.success) status = 'recovered';
    settings = { ...settings, ...field.data };
  }
  return { status, settings };
}
