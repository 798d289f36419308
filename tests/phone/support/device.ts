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
    headingWatches: new Set<(heading: object) => void>(),
    orientation: 'PORTRAIT_UP',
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
