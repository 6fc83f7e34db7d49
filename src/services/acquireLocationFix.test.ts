import type {LocationProvider, LocationResult} from './LocationProvider';
import {acquireLocationFix} from './acquireLocationFix';

const MANILA_FIX = {latitude: 14.6, longitude: 121, accuracy: 5, timestamp: 0};

function createProvider(
  overrides: Partial<LocationProvider>,
): LocationProvider {
  return {
    requestPermission: async () => 'precise',
    requestFix: async () => ({status: 'success', fix: MANILA_FIX}),
    openSystemSettings: async () => undefined,
    ...overrides,
  };
}

function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise(resolve => setTimeout(() => resolve(value), delayMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns a precise fix without a problem', async () => {
  expect(await acquireLocationFix(createProvider({}))).toEqual({
    fix: MANILA_FIX,
    problem: null,
  });
});

test('requests no fix when permission is denied', async () => {
  const requestFix = jest.fn();
  const outcome = await acquireLocationFix(
    createProvider({requestPermission: async () => 'denied', requestFix}),
  );
  expect(outcome).toEqual({fix: null, problem: 'denied'});
  expect(requestFix).not.toHaveBeenCalled();
});

test('retries at low accuracy when high accuracy is refused', async () => {
  const outcome = await acquireLocationFix(
    createProvider({
      requestPermission: async () => 'approximate',
      requestFix: async ({isHighAccuracy}) =>
        isHighAccuracy
          ? {status: 'denied'}
          : {status: 'success', fix: MANILA_FIX},
    }),
  );
  expect(outcome).toEqual({fix: MANILA_FIX, problem: 'approximate'});
});

test('calls a fix with a radius of kilometres approximate', async () => {
  const fix = {...MANILA_FIX, accuracy: 3000};
  const outcome = await acquireLocationFix(
    createProvider({requestFix: async () => ({status: 'success', fix})}),
  );
  expect(outcome).toEqual({fix, problem: 'approximate'});
});

test('times out after 15 s in total when the retry never settles', async () => {
  const onSettled = jest.fn();
  void acquireLocationFix(
    createProvider({
      requestFix: ({isHighAccuracy}) =>
        isHighAccuracy
          ? resolveAfter<LocationResult>(10_000, {status: 'unavailable'})
          : new Promise(() => undefined),
    }),
  ).then(onSettled);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith({fix: null, problem: 'timeout'});
});

test('excludes the permission prompt from the timeout', async () => {
  const outcome = acquireLocationFix(
    createProvider({requestPermission: () => resolveAfter(60_000, 'precise')}),
  );
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await outcome).fix).toEqual(MANILA_FIX);
});

test('discards a fix outside the Philippines', async () => {
  const fix = {...MANILA_FIX, latitude: 25.2, longitude: 55.3};
  const outcome = await acquireLocationFix(
    createProvider({requestFix: async () => ({status: 'success', fix})}),
  );
  expect(outcome).toEqual({fix: null, problem: 'outsidePhilippines'});
});

test.each(['requestPermission', 'requestFix'])(
  'reports unavailable when %s rejects',
  async method => {
    const outcome = await acquireLocationFix(
      createProvider({
        [method]: () => Promise.reject(new Error('No activity')),
      }),
    );
    expect(outcome).toEqual({fix: null, problem: 'unavailable'});
  },
);
