// Prints the size of each release bundle, and fails if one is too large or holds test code.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { BUDGETS, findFaults, type Bundle } from './bundleRules'
import { exportApp, FOLDERS, HAS_HERMES_COMPILER, type Platform } from './exportApp'

const PLATFORMS: Platform[] = ['ios', 'android', 'web']

function readExported(folder: string, platform: Platform, ending: RegExp): Buffer[] {
  const scripts = join(folder, '_expo/static/js', platform)
  return readdirSync(scripts)
    .filter((name) => ending.test(name))
    .map((name) => readFileSync(join(scripts, name)))
}

function measure(platform: Platform): Bundle {
  const files =
    platform === 'web'
      ? readExported(FOLDERS.web, platform, /\.js$/).map((file) => gzipSync(file))
      : readExported(FOLDERS.phones, platform, /\.(hbc|js)$/)
  const modules = readExported(FOLDERS.sourceMaps, platform, /\.map$/).flatMap(
    (map) => (JSON.parse(map.toString()) as { sources: string[] }).sources,
  )
  return { platform, bytes: Buffer.concat(files).length, modules }
}

function toRow({ platform, bytes, modules }: Bundle): [Platform, object] {
  const phoneForm = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript'
  const form = platform === 'web' ? 'gzipped JavaScript' : phoneForm
  return [platform, { form, bytes, budget: BUDGETS[platform], modules: modules.length }]
}

// The maps come from an export of their own, so that the release folders never hold one.
exportApp({ platforms: PLATFORMS, folder: FOLDERS.sourceMaps, sourceMaps: true })

const bundles = PLATFORMS.map(measure)
console.table(Object.fromEntries(bundles.map(toRow)))

const faults = bundles.flatMap(findFaults)
if (faults.length > 0) {
  console.error(faults.join('\n'))
  process.exit(1)
}
console.log('Every bundle is within its budget and holds nothing from test/, e2e/ or dev/.')
