import {acquireLocationFix} from '../acquireLocationFix';

const TIMEOUT_MS = 15_000;

/** Reloads the library, which keeps its watches in module state. */
function createDevice() {
  jest.resetModules();
  const {state, nativeModule, emitPosition} = jest
    .requireActual('../../../dev/testing/iosGeolocationModule')
    .createIosGeolocationModule();
  jest.requireActual('react-native').NativeModules.RNCGeolocation =
    nativeModule;
  const provider = jest
    .requireActual('./locationProvider')
    .createLocationProvider();

  /** Starts a request, delivers `updates`, then runs to the timeout. */
  async function acquireFix(...updates) {
    const outcome = acquireLocationFix(provider);
    await jest.advanceTimersByTimeAsync(1);
    for (const {accuracy, ageMs = 0} of updates) {
      emitPosition({
        coords: {latitude: 14.4, longitude: 121, accuracy},
        timestamp: Date.now() - ageMs,
      });
    }
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    return outcome;
  }

  return {state, provider, acquireFix};
}

jest.useFakeTimers();

test('an accurate position replaces a coarse one', async () => {
  const {acquireFix} = createDevice();

  expect(await acquireFix({accuracy: 1400}, {accuracy: 8})).toMatchObject({
    fix: {accuracy: 8},
  });
});

test('a coarse position is reported if no other follows', async () => {
  const {acquireFix} = createDevice();

  expect(await acquireFix({accuracy: 400})).toMatchObject({
    fix: {accuracy: 400},
  });
});

test.each([
  ['cached', {accuracy: 5, ageMs: 60_000}],
  ['invalid', {accuracy: -1}],
  ['approximate and an hour old', {accuracy: 5000, ageMs: 3_600_000}],
])('a position that is %s is ignored', async (_description, update) => {
  const {acquireFix} = createDevice();

  expect(await acquireFix(update)).toEqual({fix: null, problem: 'timeout'});
});

test('with Precise Location off, a position some minutes old reads as approximate', async () => {
  const {acquireFix} = createDevice();

  expect(await acquireFix({accuracy: 5000, ageMs: 600_000})).toMatchObject({
    problem: 'approximate',
  });
});

test('a refused prompt reads as denied', async () => {
  const {state, acquireFix} = createDevice();
  state.promptAnswer = 'denied';

  expect(await acquireFix()).toEqual({fix: null, problem: 'denied'});
});

test('a permission granted in Settings after a denial gives a fix', async () => {
  const {state, acquireFix} = createDevice();
  state.promptAnswer = 'denied';
  await acquireFix();

  state.status = 'authorized';

  expect(await acquireFix({accuracy: 8})).toMatchObject({fix: {accuracy: 8}});
});

test('the user is asked again after Allow Once expires', async () => {
  const {state, acquireFix} = createDevice();
  await acquireFix({accuracy: 8});

  state.status = 'notDetermined';

  expect(await acquireFix({accuracy: 6})).toMatchObject({fix: {accuracy: 6}});
});

test('overlapping requests both get the fix', async () => {
  const {provider, acquireFix} = createDevice();

  const outcomes = await Promise.all([
    acquireLocationFix(provider),
    acquireFix({accuracy: 8}),
  ]);

  expect(outcomes).toMatchObject([{fix: {accuracy: 8}}, {fix: {accuracy: 8}}]);
});

test('the watch stops after the fix', async () => {
  const {state, acquireFix} = createDevice();

  await acquireFix({accuracy: 8});

  expect(state.isObserving).toBe(false);
});
