import { buildCircle, buildMarker } from '@test/support/item-builders';
import { MemoryStorage } from '@test/support/memory-storage';
import { openItemStore, readStoredItems } from '@test/support/stored-items';
import fc from 'fast-check';

import { MAX_RETRY_DELAY_MS } from '@/core/storage/write-queue';

import type { MapItem } from '../../domain/models/map-item';

const IDS = ['aa1', 'aa2', 'aa3', 'bb1', 'bb2', 'cc1', 'dd1', 'ee1'];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'save',
    'save',
    'delete',
    'stage',
    'import',
    'flush',
    'crash'
  ),
  ids: fc.shuffledSubarray(IDS, { minLength: 1, maxLength: 4 }),
  label: fc.string({ unit: 'binary', maxLength: 10 }),
  /** How many microtasks run before the next step; writes are then in flight. */
  tickCount: fc.nat(30),
});
const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
  failures: fc.array(fc.constantFrom(true, false, false, false), {
    maxLength: 120,
    size: 'max',
  }),
});

type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Model = Map<string, MapItem>;

const createModel = (items: readonly MapItem[]): Model =>
  new Map(items.map((item) => [item.id, item]));

/** Runs `steps` on a store and on a plain Map, and checks each crash. */
async function runScenario({ steps, failures }: Scenario) {
  const pendingFailures = [...failures];
  let storage = new MemoryStorage();
  storage.shouldFailWrite = () => pendingFailures.shift() ?? false;
  let store = await openItemStore(storage);
  let model: Model = new Map();
  /** The states since the last one that was known to be stored whole. */
  let history: Model[] = [new Map()];

  for (const [
    stepIndex,
    { action, ids, label, tickCount },
  ] of steps.entries()) {
    const state = store.getState();
    const items = ids.map((id) =>
      (id.endsWith('1') ? buildCircle : buildMarker)({
        id,
        label: `${stepIndex} ${label}`,
      })
    );

    if (action === 'save') {
      void state.applyChange({ savedItems: items });
      for (const item of items) model.set(item.id, item);
    } else if (action === 'delete') {
      void state.applyChange({ deletedIds: ids });
      for (const id of ids) model.delete(id);
    } else if (action === 'stage') {
      state.stageItems(items);
      for (const item of items)
        if (model.has(item.id)) model.set(item.id, item);
    } else if (action === 'import') {
      const result = await state.importItems(items);
      const newItems = items.filter(
        ({ id }) => result.isOk() && !model.has(id)
      );
      for (const item of newItems) model.set(item.id, item);
      expect(await readStoredItems(storage.clone())).toEqual(
        expect.arrayContaining(newItems)
      );
    } else if (action === 'flush') {
      await state.flushWrites();
      if (!store.getState().hasWriteError) history = [];
    } else {
      const { shouldFailWrite } = storage;
      storage.shouldFailWrite = () => true;
      storage = Object.assign(storage.clone(), { shouldFailWrite });
      model = createModel(await readStoredItems(storage));
      for (const id of IDS) {
        expect(history.map((items) => items.get(id))).toContainEqual(
          model.get(id)
        );
      }
      store = await openItemStore(storage);
      history = [];
    }

    history.push(new Map(model));
    const { getCircles, getMarkers } = store.getState().items;
    expect(createModel([...getCircles(), ...getMarkers()])).toEqual(model);
    for (let tick = 0; tick < tickCount; tick += 1) await Promise.resolve();
  }
  pendingFailures.length = 0;
  return { storage, store, model };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('loses no stored change under failing writes and crashes', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      jest.clearAllTimers();
      const { storage, store, model } = await runScenario(scenario);
      await store.getState().flushWrites();
      await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
      expect(store.getState().hasWriteError).toBe(false);
      expect(createModel(await readStoredItems(storage))).toEqual(model);
    }),
    { seed: 5, numRuns: 300 }
  );
});

test('holds all or none of an import at every write, whichever writes fail', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ failures }) => {
      jest.clearAllTimers();
      const storage = new MemoryStorage();
      const snapshots: MemoryStorage[] = [];
      storage.shouldFailWrite = () =>
        failures[snapshots.push(storage.clone())] ?? false;
      const store = await openItemStore(storage);
      const result = await store
        .getState()
        .importItems(IDS.map((id) => buildMarker({ id })));
      await jest.advanceTimersByTimeAsync(100 * MAX_RETRY_DELAY_MS);

      for (const snapshot of snapshots)
        expect(await readStoredItems(snapshot)).toEqual([]);
      expect(await readStoredItems(storage)).toHaveLength(
        result.isOk() ? IDS.length : 0
      );
    }),
    { seed: 6, numRuns: 200 }
  );
});
