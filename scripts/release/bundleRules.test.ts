import { describe, expect, it } from 'vitest'
import { findFaults } from './bundleRules'

const modules = ['/App.tsx', '/src/domain/pace.ts', '/node_modules/library/dev/warn.js']

describe('findFaults', () => {
  it.each([
    ['ios', 5_400_000],
    ['android', 5_400_000],
    ['web', 850_000],
  ] as const)('allows the %s bundle %i bytes and no more', (platform, bytes) => {
    expect(findFaults({ platform, bytes, modules })).toEqual([])
    expect(findFaults({ platform, bytes: bytes + 2, modules })).toEqual([
      `The ${platform} bundle is 2 bytes over its budget.`,
    ])
  })

  it.each(['/test/arrivals.ts', '/dev/runners.json'])('refuses a bundle with %s', (path) => {
    expect(findFaults({ platform: 'ios', bytes: 1, modules: [...modules, path] })).toEqual([
      `The ios bundle holds ${path}.`,
    ])
  })

  it('refuses a source map whose paths it cannot judge', () => {
    const absolute = modules.map((path) => `/home/project${path}`)
    expect(findFaults({ platform: 'web', bytes: 1, modules: absolute })).toEqual([
      'The web bundle has no /App.tsx in its source map.',
    ])
  })
})
