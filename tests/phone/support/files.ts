/** The fake phone's files. They outlive module resets, as files outlive a restart of the app. */
export function newFiles() {
  return {
    disk: new Map<string, Buffer>(),
    /** What the user chooses in the picker. Null cancels it. */
    chosen: null as Buffer | null,
    /** What the apps behind the share sheet got. */
    received: [] as { uri: string; mimeType: string; text: string | undefined }[],
    isDiskFull: false,
    beforeRead: (): unknown => undefined,
  };
}

export const files: ReturnType<typeof newFiles> = (globalThis.fakeFiles ??= newFiles());
