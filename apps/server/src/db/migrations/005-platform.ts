export const createPlatform: string[] = [];
