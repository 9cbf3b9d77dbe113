// ZIP compression methods (PKWARE APPNOTE, section 4.4.5).

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;
