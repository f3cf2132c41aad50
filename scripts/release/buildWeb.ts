// Exports the website and adds the service worker that keeps it working offline.
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { generateSW } from 'workbox-build'
import { exportApp, FOLDERS } from './exportApp'

// Added here and not in public/index.html, because a worker would serve stale code in development.
const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`

const HASHED_NAME = /[.-][0-9a-f]{32}\./

async function addServiceWorker(folder: string): Promise<void> {
  const page = join(folder, 'index.html')
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${REGISTRATION}\n</body>`))

  const { count, warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Replaces Workbox's default, which would skip the fonts under assets/node_modules.
    globIgnores: ['metadata.json'],
    // Chrome reuses a script's compiled code only if the script is cached under its own address.
    dontCacheBustURLsMatching: HASHED_NAME,
    maximumFileSizeToCacheInBytes: 8_000_000,
    swDest: join(folder, 'sw.js'),
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  })
  // Workbox only warns about a file that it leaves out, which would break the app offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
  console.log(`The service worker keeps ${count} files of ${folder}/ for offline use.`)
}

const { standin: standIn } = parseArgs({ options: { standin: { type: 'boolean' } } }).values
const folder = standIn ? FOLDERS.standIn : FOLDERS.web

exportApp({ platforms: ['web'], folder, standIn })
void addServiceWorker(folder)
