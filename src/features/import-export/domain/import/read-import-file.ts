import { err, ok, type Result } from 'neverthrow';

import { parseCoordinates } from '@/core/geo/coordinate-text';
import type { Message } from '@/core/i18n/message';
import { createSubtask } from '@/core/scheduling/time-slicing';
import {
  type TaskOptions,
  yieldToEventLoop,
} from '@/core/scheduling/time-slicing';

import type { SourceFile } from '../file-access';
import { getGeoLinkLabel } from '../geo-link';
import { decodeText } from './decode-text';
import { readGeoJson } from './features/read-geojson';
import {
  getOpenChoice,
  type ImportContext,
  type ImportPreview,
} from './import-plan';
import { assertByteCount, ImportError } from './import-task';
import { createPlanBuilder, type PlanBuilder } from './plan-builder';
import { openTable } from './table/parse-table';
import { planTable } from './table/plan-table';
import type { Table, TableChoices } from './table/table';
import { unzipKml } from './unzip-kml';
import { readXml } from './xml/read-xml';

const DECODE_FRACTION = 0.15;
const UNZIP_FRACTION = 0.15;
const SIGNATURE_LENGTH = 8;
const ZIP_SIGNATURE = /^PK(\x03\x04|\x05\x06)/;
const LEGACY_WORKBOOK_SIGNATURE = /^\xd0\xcf\x11\xe0/;
const OTHER_BINARY_SIGNATURE = /^(%PDF|\x89PNG|\xff\xd8\xff|\x1f\x8b|.{4}ftyp)/;

export type PreviewResult = Result<ImportPreview, Message>;

/** Identifies a file's format from its content, and plans its import. */
export function readImportFile(
  file: SourceFile,
  context: ImportContext,
  task: TaskOptions = {}
): Promise<PreviewResult> {
  return catchImportError(async () => {
    assertByteCount(file.byteCount);
    const bytes = await file.readBytes();
    assertByteCount(bytes.length);

    const builder = createPlanBuilder(context);
    const signature = String.fromCharCode(...bytes.slice(0, SIGNATURE_LENGTH));
    if (ZIP_SIGNATURE.test(signature)) {
      await readKmz(bytes, builder, task);
      return { plan: builder.getPlan() };
    }
    if (LEGACY_WORKBOOK_SIGNATURE.test(signature)) {
      throw new ImportError({ key: 'import.error.workbook' });
    }
    if (OTHER_BINARY_SIGNATURE.test(signature)) {
      throw new ImportError({ key: 'import.error.unsupported' });
    }

    const decodeTask = createSubtask(task, 0, DECODE_FRACTION);
    const text = await decodeText(bytes, decodeTask);
    const readTask = createSubtask(task, DECODE_FRACTION, 1);
    // UTF-16 without a byte-order mark is valid UTF-8, full of NUL characters.
    if (text.includes('\0')) {
      throw new ImportError({ key: 'import.error.encoding' });
    }
    if (!/\S/.test(text)) throw new ImportError({ key: 'import.error.empty' });
    if (/^\s*<[?!a-z]/i.test(text)) {
      await readXml(text, builder, readTask);
    } else if (/^\s*(\{|\[\s*[{[\]])/.test(text)) {
      await readGeoJson(text, builder, readTask);
    } else {
      return readTable(text, context, readTask);
    }
    return { plan: builder.getPlan() };
  });
}

/** Plans a table again, after the user has changed a choice. */
export function replanTable(
  table: Table,
  choices: TableChoices,
  context: ImportContext,
  task: TaskOptions = {}
): Promise<PreviewResult> {
  return catchImportError(() => planTable(table, choices, context, task));
}

export function readGeoLink(
  link: string,
  context: ImportContext
): PreviewResult {
  return parseCoordinates(link)
    .map((position) => {
      const builder = createPlanBuilder(context);
      builder.addRecord({ ...position, label: getGeoLinkLabel(link) }, 1);
      return { plan: builder.getPlan() };
    })
    .mapErr(() => ({ key: 'import.error.link' }));
}

async function readTable(
  text: string,
  context: ImportContext,
  task: TaskOptions
): Promise<ImportPreview> {
  const table = await openTable(text, createSubtask(task, 0, 0));
  return planTable(table, { columns: table.columns }, context, task);
}

async function readKmz(
  archive: Uint8Array,
  builder: PlanBuilder,
  task: TaskOptions
): Promise<void> {
  const files = await unzipKml(archive, createSubtask(task, 0, UNZIP_FRACTION));
  const share = (1 - UNZIP_FRACTION) / files.length;
  for (const [index, bytes] of files.entries()) {
    const start = UNZIP_FRACTION + index * share;
    // Small files never fill a slice, however many of them there are.
    if (index > 0) await yieldToEventLoop();
    task.onProgress?.(start);
    const text = await decodeText(bytes, createSubtask(task, start, start));
    await readXml(text, builder, createSubtask(task, start, start + share));
  }
}

async function catchImportError(
  readPreview: () => Promise<ImportPreview>
): Promise<PreviewResult> {
  try {
    const preview = await readPreview();
    const { items, skips } = preview.plan;
    return items.length + skips.length > 0 || getOpenChoice(preview)
      ? ok(preview)
      : err({ key: 'import.error.noPlaces' });
  } catch (error) {
    return err(
      error instanceof ImportError
        ? error.reason
        : { key: 'import.error.unreadable' }
    );
  }
}
