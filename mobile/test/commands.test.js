import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { ApiError, networkError } from '../src/api/ApiError';
import { useCommand } from '../src/hooks/useCommand';

// At once, and so inside act().
notifyManager.setScheduler((notify) => notify());

const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
const wrapper = ({ children }) => (
  <QueryClientProvider client={client}>{children}</QueryClientProvider>
);

/** A command whose calls fail with `errors` in turn, and then succeed. */
function commandFailingWith(errors, options) {
  const send = jest.fn(async () => (errors.length > 0 ? Promise.reject(errors.shift()) : 'done'));
  const { result } = renderHook(() => useCommand({ send, ...options }), { wrapper });
  return {
    run: (input) => act(() => result.current.mutateAsync(input).catch((error) => error)),
    // The same number for the same key.
    keys: () =>
      send.mock.calls.map(([, key], _index, calls) => calls.findIndex((call) => call[1] === key)),
  };
}

test('a command keeps its key until it is answered, and no longer', async () => {
  const { run, keys } = commandFailingWith([networkError(), new ApiError({ status: 429 })]);
  expect(await run({ stars: 5 })).toMatchObject({ mayHaveArrived: true });
  expect(await run({ stars: 5 })).toBe('done');
  await run({ stars: 5 });
  expect(keys()).toEqual([0, 0, 0, 3]);
});

test('a changed input, or one that was refused, is a new command', async () => {
  const errors = [networkError(), networkError(), new ApiError({ status: 400 })];
  const { run, keys } = commandFailingWith(errors);
  for (const stars of [5, 4, 4]) await run({ stars });
  expect(keys()).toEqual([0, 0, 2, 3]);
});

test('an edited draft leads to what its key had already made', async () => {
  const reused = new ApiError({ status: 409, code: 'idempotency_key_reused', id: 'earlier' });
  const { run } = commandFailingWith([reused], { keyOf: () => 'saved', onEarlier: (id) => id });
  expect(await run({})).toBe('earlier');
});
