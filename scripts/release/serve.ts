#!/usr/bin/env node
// The `cheerstop` command of the tarball. The browser tests serve their builds with it too.
import { existsSync } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import sirv from 'sirv'

// A browser keeps saved runners by port, so the server never moves to another port unasked.
const DEFAULT_PORT = '4219'
const HIGHEST_PORT = 65_535

const USAGE = `Usage: cheerstop [--port NUMBER] [--folder PATH]

Serves Cheerstop on this computer.

  --port    The port to listen on (default: PORT, or else ${DEFAULT_PORT})
  --folder  The web build to serve (default: the one in this package)`

function fail(message: string): never {
  console.error(message)
  process.exit(1)
}

function readOptions(): { port: string; folder: string; help?: boolean } {
  try {
    return parseArgs({
      options: {
        port: { type: 'string', short: 'p', default: process.env.PORT || DEFAULT_PORT },
        folder: { type: 'string', default: join(__dirname, 'dist') },
        help: { type: 'boolean', short: 'h' },
      },
    }).values
  } catch (error) {
    return fail(`${(error as Error).message}\n\n${USAGE}`)
  }
}

function serve(folder: string, port: string): void {
  if (!/^\d+$/.test(port) || Number(port) > HIGHEST_PORT) {
    fail(`"${port}" is not a port. Give a whole number up to ${HIGHEST_PORT}.`)
  }
  if (!existsSync(join(folder, 'index.html'))) fail(`There is no web build in ${folder}.`)

  const server = createServer(sirv(folder, { single: true, etag: true, maxAge: 0 }))
  server.on('error', (error: NodeJS.ErrnoException) => {
    const reason = error.code === 'EADDRINUSE' ? 'is already in use' : `is closed (${error.code})`
    fail(`Port ${port} ${reason}. Choose another with: npx cheerstop --port NUMBER`)
  })
  server.listen(Number(port), '127.0.0.1', () => {
    const address = server.address() as AddressInfo
    console.log(`Cheerstop is at http://localhost:${address.port}\nPress Ctrl+C to stop.`)
  })
}

const { help, folder, port } = readOptions()
if (help) console.log(USAGE)
else serve(folder, port)
