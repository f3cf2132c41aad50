// Packs the web build and its server as a tarball that installs with no dependencies.
import { execSync } from 'node:child_process'
import { cpSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { buildSync } from 'esbuild'
import project from '../../package.json'
import { FOLDERS } from './exportApp'

const COMMAND = 'cheerstop.cjs'
const { name, version, description, engines } = project
const manifest = { name, version, description, engines, bin: { [name]: COMMAND } }

rmSync(FOLDERS.tarball, { recursive: true, force: true })
cpSync(FOLDERS.web, join(FOLDERS.tarball, 'dist'), { recursive: true })
writeFileSync(join(FOLDERS.tarball, 'package.json'), JSON.stringify(manifest, null, 2))
buildSync({
  entryPoints: [join(__dirname, 'serve.ts')],
  outfile: join(FOLDERS.tarball, COMMAND),
  bundle: true,
  platform: 'node',
  target: 'node20',
})

const tarball = execSync(`npm pack ./${FOLDERS.tarball} --loglevel warn`).toString().trim()
console.log(`Made ${tarball}. Install it in any folder, then run: npx ${name}`)
