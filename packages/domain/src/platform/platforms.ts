export const GETAROUND = 'getaround';
export const TURO = 'turo';
/** A file from any other platform. */
export const OTHER_PLATFORM = 'other';

const PLATFORM_NAMES = new Map([
  [GETAROUND, 'Getaround'],
  [TURO, 'Turo'],
  [OTHER_PLATFORM, 'Other platform'],
]);
export const KNOWN_PLATFORMS = [...PLATFORM_NAMES.keys()];

export const platformName = (platform: string): string =>
  PLATFORM_NAMES.get(platform) ?? platform.charAt(0).toUpperCase() + platform.slice(1);
