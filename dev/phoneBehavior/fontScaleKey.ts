/** The `sessionStorage` key through which browser scripts pass a font scale to the dev entry. */
export const FONT_SCALE_STORAGE_KEY = 'fontScale';
