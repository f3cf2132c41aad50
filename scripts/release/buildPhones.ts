// Exports the iOS and Android bundles, which catch imports that only the web accepts.
import { exportApp, FOLDERS } from './exportApp'

exportApp({ platforms: ['ios', 'android'], folder: FOLDERS.phones })
