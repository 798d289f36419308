/** Launches the real app on the fake phone, and drives it as a user would. */
import type { Point } from '../../../src/types/position';
import { createFakeStorage } from '../../support/fakeStorage';
import { LOUVRE, offset, type Saved, storageOf } from '../../support/samples';
import { device, newDevice } from './device';
import { fakeNativeModules, reportDimensions } from './nativeModules';

export { device };
export const isIos = require('react-native').Platform.OS === 'ios';

export const NOW = new Date(2027, 0, 6, 14, 5, 1).getTime();

let stop = () => {};

afterEach(() => {
  stop();
  stop = () => {};
});

/** A fresh install with this saved data and this state of the phone. */
export function install(saved: Saved = {}, phone: Partial<typeof device> = {}) {
  Object.assign(device, newDevice(), { storage: createFakeStorage(storageOf(saved)) }, phone);
  jest.useFakeTimers({ now: NOW });
}

export function resetApp() {
  stop();
  stop = () => {};
  jest.clearAllTimers();
  device.watches.clear();
  device.headingWatches.clear();
  device.motionListeners.clear();
  jest.resetModules();
  fakeNativeModules();
}

export async function launch(initialUrl = '/') {
  const now = Date.now();
  resetApp();
  const { act, fireEvent, renderRouter } = require('expo-router/testing-library');
  // Loading the testing library resets the clock.
  jest.setSystemTime(now);
  const { Profiler, createElement } = require('react');
  let commits = 0;
  const wrapper = ({ children }) =>
    createElement(Profiler, { id: 'app', onRender: () => (commits += 1) }, children);
  const view = renderRouter('./app', { initialUrl, wrapper });
  stop = view.unmount;

  const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
  const perform = async (action, ms = 20) => {
    // Not awaited: a handler that opens a dialog settles only once that is answered.
    await act(async () => void action());
    await wait(ms);
  };
  const emit = (event, body?) => require('react-native').DeviceEventEmitter.emit(event, body);
  const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
  // What each platform reports for a value that it does not know.
  const unknown = isIos ? -1 : 0;
  let here = LOUVRE;

  async function fix(at: Point = here, { speed = 0, course = unknown, accuracy = 5, ageMs = 0 } = {}) {
    here = at;
    const coords = { latitude: at.lat, longitude: at.lon, accuracy, speed, heading: course };
    await perform(() =>
      device.watches.forEach(({ onFix }) => onFix({ coords, timestamp: Date.now() - ageMs })),
    );
  }

  await wait(50);
  return {
    ...view,
    fireEvent,
    wait,
    perform,
    fix,
    commits: () => commits,
    text: (id: string) => textOf(view.getByTestId(id)),
    texts: (id: string) => view.queryAllByTestId(id).map(textOf),
    has: (text: string | RegExp) => view.queryAllByText(text).length > 0,
    visit: (path: string) => perform(() => require('expo-router').router.navigate(path)),
    tap: (id: string) => perform(() => fireEvent.press(view.getAllByTestId(id)[0])),
    press: (name: string | RegExp, role = 'button') =>
      perform(() => fireEvent.press(view.getByRole(role, { name }))),
    /** A finger on the same spot twice, 200 ms apart. `second` finds what is under it by then. */
    async doubleTap(first: () => unknown, second = first) {
      for (const find of [first, second]) {
        const event = { nativeEvent: { pageX: 100, pageY: 100 }, timeStamp: Date.now() };
        await perform(() => fireEvent.press(find(), event), 200);
      }
      await wait(400);
    },
    type: (id: string, text: string) => perform(() => fireEvent.changeText(view.getByTestId(id), text)),
    /** One fix a second, northwards. */
    async drive(speeds: number[]) {
      for (const speed of speeds) {
        await wait(980);
        await fix(offset(here, speed), { speed, course: 0 });
      }
    },
    face: (trueHeading: number, rest = {}) =>
      perform(
        () =>
          device.headingWatches.forEach(({ onHeading }) =>
            onHeading({ trueHeading, magHeading: 0, accuracy: 3, ...rest }),
          ),
        400,
      ),
    resize(width: number, height: number) {
      device.screen = { width, height };
      return perform(reportDimensions);
    },
    /** Turns the screen until its top is this far from the top of the device. */
    rotateScreen(rotationDeg: number) {
      const { width, height } = device.screen;
      if ((rotationDeg - device.rotationDeg) % 180 !== 0) device.screen = { width: height, height: width };
      Object.assign(device, { rotationDeg, hasRotated: true });
      return perform(reportDimensions, 600);
    },
    /** Android's Back button or gesture. */
    hardwareBack: () => perform(() => emit('hardwareBackPress')),
    setKeyboard: (isUp: boolean) =>
      perform(() => emit(isUp ? 'keyboardDidShow' : 'keyboardDidHide', { endCoordinates: { height: 200 } })),
    setAppState: (state: string) =>
      perform(() => device.appStateListeners.forEach((listener) => listener(state))),
    /** Where an arrow points once it has settled, in degrees clockwise from the top of the screen. */
    async rotation(id = 'place-arrow') {
      await wait(400);
      const [arrow] = view.getAllByTestId(id, { includeHiddenElements: true });
      return (
        Math.round(
          parseFloat(require('react-native-reanimated').getAnimatedStyle(arrow).transform[0].rotate),
        ) + 0
      );
    },
  };
}

export function open(path = '/', saved: Saved = {}, phone: Partial<typeof device> = {}) {
  install(saved, phone);
  return launch(path);
}

export const storedPlaces = () => device.storage.data('ddf.places') ?? [];
