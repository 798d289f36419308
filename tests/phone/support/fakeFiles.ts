/** Fakes the device behind the file picker, the file system and the share sheet. */
