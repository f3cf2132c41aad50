/** The cowbell, as one filled path in a square view box. Every icon is drawn from it. */
export const MARK = {
  viewBox: '0 0 24 24',
  path:
    'M8.5 6V3.5a2 2 0 0 1 2-2h3a2 2 0 0 1 2 2V6h-1.7V3.2h-3.6V6Z' +
    'M8 6h8l3 12H5Z' +
    'M9.7 19h4.6a2.3 2.3 0 0 1-4.6 0Z',
} as const
