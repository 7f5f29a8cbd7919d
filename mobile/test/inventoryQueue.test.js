import { onlineManager } from '@tanstack/react-query';
import { ApiError, networkError } from '../src/api/ApiError';
import { http } from '../src/api/client';
import { fetchInventory } from '../src/api/inventory';
import { queryClient } from '../src/api/queryClient';
import {
  applyAgain,
  changeItem,
  deleteItem,
  flushInventory,
  saveItem,
} from '../src/services/inventory';
import { inventoryKey } from '../src/services/inventory/applyEdits';
import { useInventoryQueue } from '../src/stores/inventoryQueue';
import { emptyUserStores, listUnsentWork } from '../src/stores/persistedStore';
import { useSession } from '../src/stores/session';

jest.mock('../src/api/client', () => ({
  http: { get: jest.fn(), put: jest.fn(), patch: jest.fn(), delete: jest.fn() },
}));

const key = inventoryKey('b1');
const idOf = (path) => path.split('/').at(-1);
const add = (name) => saveItem({ bookingId: 'b1', name, category: 'boxes', quantity: 1, value: 0 });
const cached = () => queryClient.getQueryData(key).items;
const namesSent = () => http.put.mock.calls.map(([, item]) => item.name);

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  useSession.setState({ isSignedIn: true });
  queryClient.setQueryData(key, { items: [] });
  http.put.mockReset().mockImplementation(async (path, item) => ({ id: idOf(path), ...item }));
  http.delete.mockImplementation(async (path) => ({ id: idOf(path), deleted: true }));
});

afterEach(() => {
  emptyUserStores();
  queryClient.clear();
});

test('offline edits wait, then go out in order, each later than the one before', async () => {
  onlineManager.setOnline(false);
  const lamp = add('Lamp');
  saveItem({ ...lamp, name: 'Desk lamp' });
  deleteItem(add('Rug'));
  await expect(flushInventory()).rejects.toMatchObject({ isNetwork: true });
  expect(listUnsentWork()).toEqual(['4 unsynced inventory changes']);

  onlineManager.setOnline(true);
  await flushInventory();
  expect(namesSent()).toEqual(['Lamp', 'Desk lamp', 'Rug']);
  expect(http.put.mock.calls[1][1].updatedAt > lamp.updatedAt).toBe(true);
  expect(cached()).toMatchObject([{ name: 'Desk lamp' }]);
  expect(listUnsentWork()).toEqual([]);
});

test('an item is sent, the reply is lost, it is sent again unchanged', async () => {
  http.put.mockRejectedValueOnce(networkError());
  add('Lamp');
  add('Rug');
  await jest.advanceTimersByTimeAsync(1000);
  expect(namesSent()).toEqual(['Lamp', 'Lamp', 'Rug']);
  expect(http.put.mock.calls[1]).toEqual(http.put.mock.calls[0]);
});

test('a refused edit is set aside until corrected, and blocks no other', async () => {
  http.put.mockRejectedValueOnce(new ApiError({ status: 409, message: 'Full' }));
  const lamp = add('Lamp');
  add('Rug');
  await flushInventory();
  expect(cached()).toMatchObject([{ name: 'Rug' }]);
  expect(useInventoryQueue.getState().refused).toMatchObject([{ name: 'Lamp', problem: 'Full' }]);

  saveItem(lamp);
  await flushInventory();
  expect(useInventoryQueue.getState().refused).toEqual([]);
  expect(cached()).toHaveLength(2);
});

test("an edit that loses shows the other device's", async () => {
  http.put.mockImplementationOnce(async (path) => ({ id: idOf(path), name: 'Their lamp' }));
  add('Lamp');
  await flushInventory();
  expect(cached()).toMatchObject([{ name: 'Their lamp' }]);
});

test('a change sends only its fields, and the part that lost can be applied again', async () => {
  const lamp = add('Lamp');
  const refused = () => useInventoryQueue.getState().refused;
  const bodiesSent = () => http.patch.mock.calls.map(([, { updatedAt, ...body }]) => body);
  http.patch.mockImplementation(async (_path, body) => ({ ...lamp, ...body, value: 900 }));
  changeItem(lamp, {});
  changeItem(lamp, { value: 500, quantity: 2 });
  changeItem(lamp, { name: 'Desk lamp' });
  await flushInventory();
  expect(refused()).toMatchObject([{ lostTo: 'edit', changed: ['value'], value: 500 }]);

  http.patch.mockImplementation(async (_path, body) => ({ ...lamp, ...body }));
  applyAgain(refused()[0]);
  await flushInventory();
  expect(bodiesSent()).toEqual([
    { value: 500, quantity: 2 },
    { name: 'Desk lamp' },
    { value: 500 },
  ]);
  expect(refused()).toEqual([]);

  http.patch.mockResolvedValue({ id: lamp.id, deleted: true });
  changeItem(lamp, { name: 'Floor lamp' });
  await flushInventory();
  expect(cached()).toEqual([]);
  applyAgain(refused()[0]);
  await flushInventory();
  expect(cached()).toMatchObject([{ name: 'Floor lamp', category: 'boxes' }]);
});

test('signing out while an edit is on its way leaves nothing behind', async () => {
  http.put.mockImplementationOnce(async () => {
    emptyUserStores();
    throw new ApiError({ status: 400, message: 'No' });
  });
  add('Lamp');
  await flushInventory();
  expect(listUnsentWork()).toEqual([]);
});

test('an inventory is paged through only when its revision has changed', async () => {
  http.get
    .mockResolvedValueOnce({ revision: 'r1' })
    .mockResolvedValueOnce({ items: [{ id: 'a' }], nextCursor: 'a' })
    .mockResolvedValueOnce({ items: [{ id: 'b' }], nextCursor: null })
    .mockResolvedValueOnce({ revision: 'r1' });
  const known = await fetchInventory('b1');
  expect(known.items).toHaveLength(2);
  expect(await fetchInventory('b1', known)).toBe(known);
  expect(http.get).toHaveBeenCalledTimes(4);
});
