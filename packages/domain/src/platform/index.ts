export const GETAROUND = 'getaround';
