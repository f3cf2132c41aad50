/** Every outside address that the app can open. It sends nothing to any of them. */
export const LINKS = {
  tracker: 'https://liveresults.nyrr.org/',
  serviceChanges: 'https://www.mta.info/',
  mapCopyright: 'https://www.openstreetmap.org/copyright',
} as const
