/** The state of the fake phone. It outlives module resets, as a phone outlives a restart of the app. */
import { createFakeStorage } from '../../support/fakeStorage';

export function newDevice() {
  return {
    storage: createFakeStorage(),
    permission: 'granted' as 'granted' | 'denied' | 'undetermined',
    answerToPrompt: 'granted' as 'granted' | 'denied',
    prompts: 0,
    canAskAgain: false,
    isApproximate: false,
    isLocationOn: true,
    watches: new Set<{ options: object; onFix: (fix: object) => void; onError: (reason: string) => void }>(),
    watchesStarted: 0,
    headingWatches: new Set<{ onHeading: (heading: object) => void; onError?: (reason: string) => void }>(),
    /** From the top of the device to the top of the screen. */
    rotationDeg: 0,
    /** iOS's orientation library knows nothing until the screen has turned once. */
    hasRotated: false,
    motionListeners: new Set<(motion: object) => void>(),
    screen: { width: 390, height: 844 },
    /** The app's share of the screen, in split screen. */
    window: null as { width: number; height: number } | null,
    /** The link that Android's activity was last given. */
    launchUrl: null as string | null,
    isSplashUp: true,
    homeBarHeight: 0,
    appStateListeners: new Set<(state: string) => void>(),
    language: 'en-GB',
    isOnline: true,
    geocode: async (_text: string): Promise<object[]> => [],
    reverseGeocode: async (_point: object): Promise<object[]> => [],
    awakeTags: new Set<string>(),
    vibrations: 0,
    spoken: [] as { text: string; language: string }[],
    shared: [] as object[],
    isClipboardRefused: false,
    clipboard: '',
    hasNavigationApp: true,
    opened: [] as string[],
    hasRouting: false,
    hasMapsKey: true,
    mapRenders: 0,
    hasWidgetModule: true,
    widgetFails: false,
    /** The last thing that each platform's native widget module was handed. */
    widget: null as any,
  };
}

export const device: ReturnType<typeof newDevice> = (globalThis.fakeDevice ??= newDevice());
