import type { Element } from '@xmldom/xmldom';

import {
  createSubtask,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';

import { RINGMARK_NAMESPACE } from '../../gpx-namespace';
import { readPointRadius } from '../features/feature-radius';
import { assertItemCount, visitValues } from '../import-task';
import type { PlanBuilder } from '../plan-builder';
import { readPosition } from '../read-position';
import { splitXml } from './split-xml';

const SPLIT_FRACTION = 0.05;

/**
 * Reads waypoints from the DOM: togeojson drops one whose position it cannot
 * read, takes `51,5` as 51, and converts every point of a track.
 */
export async function readGpx(
  text: string,
  builder: PlanBuilder,
  task: TaskOptions
): Promise<void> {
  const { fragments, parseFragment } = await splitXml(
    text,
    'GPX',
    ['wpt', 'trk', 'rte'],
    createSubtask(task, 0, SPLIT_FRACTION)
  );
  assertItemCount(fragments.length);
  await visitValues(
    fragments,
    (fragment, index) => {
      const waypoint =
        fragment.tagName === 'wpt' &&
        parseFragment(fragment.text).documentElement;
      if (waypoint) addWaypoint(waypoint, index + 1, builder);
      else builder.skipRecord('track', index + 1);
    },
    createSubtask(task, SPLIT_FRACTION, 1)
  );
}

function addWaypoint(
  waypoint: Element,
  recordNumber: number,
  builder: PlanBuilder
): void {
  const position = readPosition(
    waypoint.getAttribute('lat') ?? '',
    waypoint.getAttribute('lon') ?? ''
  );
  if (typeof position === 'string') {
    return builder.skipRecord(position, recordNumber);
  }
  const elements = Array.from(waypoint.getElementsByTagName('*'));
  const findText = (localName: string) =>
    elements.find((element) => element.localName === localName)?.textContent ??
    undefined;
  const exported = elements.find(
    ({ namespaceURI }) => namespaceURI === RINGMARK_NAMESPACE
  );
  const fields = Object.fromEntries(
    Array.from(exported?.attributes ?? [], ({ name, value }) => [name, value])
  );
  const radius = readPointRadius({ ...fields, radius: findText('Proximity') });
  if (typeof radius === 'string') {
    return builder.skipRecord(radius, recordNumber);
  }
  builder.addRecord(
    {
      ...fields,
      ...position,
      radius,
      label: findText('name'),
      color: fields.color ?? findText('color'),
    },
    recordNumber
  );
}
