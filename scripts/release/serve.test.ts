import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { afterAll, describe, expect, it } from 'vitest'

// public/ has a page and a manifest, which is all that the server needs of a build.
const COMMAND = ['--import', 'tsx', 'scripts/release/serve.ts', '--folder', 'public']

const server = spawn(process.execPath, COMMAND, { env: { ...process.env, PORT: '0' } })
const greeting = String(await once(server.stdout, 'data'))
const port = /http:\/\/localhost:(\d+)/.exec(greeting)?.[1] ?? ''

afterAll(() => {
  server.kill()
})

const get = (path: string): Promise<Response> => fetch(`http://localhost:${port}${path}`)

describe('the cheerstop command', () => {
  it('answers a deep link with the page, which browsers must revalidate', async () => {
    const response = await get('/runner/maya')

    expect(await response.text()).toContain('<div id="root">')
    expect(response.headers.get('cache-control')).toContain('must-revalidate')
  })

  it('does not pass the page off as a missing file', async () => {
    expect((await get('/manifest.webmanifest')).status).toBe(200)
    expect((await get('/missing.js')).status).toBe(404)
  })

  it.each([
    ['a port in use', ['--port', port], `Port ${port} is already in use`],
    ['a word for a port', ['--port', 'eighty'], '"eighty" is not a port'],
    ['a port out of range', ['--port', '70000'], '"70000" is not a port'],
    ['a folder with no build', ['--folder', 'assets'], 'There is no web build in assets'],
    ['an unknown option', ['--prot', '1'], 'Usage: cheerstop'],
  ])('explains %s', (_, options, message) => {
    const { status, stderr } = spawnSync(process.execPath, [...COMMAND, ...options])

    expect(status).toBe(1)
    expect(String(stderr)).toContain(message)
  })
})
