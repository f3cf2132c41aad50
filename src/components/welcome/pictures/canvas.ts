/** Every page's picture has one size, so that the words below do not jump between pages. */
export const CANVAS = { width: 360, height: 264 }
