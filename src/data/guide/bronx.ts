import type { Fact } from './types'

export const BRONX_CHANGE: { title: string; facts: readonly Fact[] } = {
  title: 'The Bronx changed in 2026',
  facts: [
    {
      symbol: 'closed',
      title: 'Used to stand on Morris or Rider?',
      text: 'Runners no longer take those avenues, or East 140th Street between them.',
      keepAway: true,
    },
    {
      symbol: 'walk',
      title: 'Move a few blocks east',
      text: 'They now go up Alexander Avenue to East 141st Street, and back down Third Avenue.',
    },
    {
      symbol: 'pin',
      title: 'Mott Haven still works',
      text: 'They still pass the corner of Alexander Avenue and East 138th Street.',
    },
  ],
}
