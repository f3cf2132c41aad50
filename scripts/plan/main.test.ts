import { execSync } from 'node:child_process'
import { expect, it } from 'vitest'
import { answerLine } from './answer'

const question = {
  now: '2027-11-07T15:43:00Z',
  origin: { stationId: '635' },
  wave: 2,
  goal: '4:00',
}
const line = (changes) => JSON.stringify({ ...question, ...changes })
const seen = (spotId, time) => ({ spotId, seenAt: `2027-11-07T${time}:00Z` })

it('answers each line in order, bad ones too, and prints nothing else', () => {
  const input = [line(), 'not json', line({ now: '2027-11-07T18:30Z' })].join('\r\n')
  const answers = execSync('npm run -s plan', { input, encoding: 'utf8' })
    .trimEnd()
    .split('\n')
    .map(JSON.parse)
  expect(answers).toMatchObject([
    { next: 'williamsburg' },
    { error: expect.any(String) },
    { next: null },
  ])
})

it('gives times only ahead of the latest sighting, from the origin that was given', () => {
  const { spots } = answerLine(line({ sightings: [seen('sunset-park', '15:43')] }))
  expect(spots).toHaveLength(12)
  expect(spots.slice(0, 2)).toEqual([
    { id: 'bay-ridge', state: 'passed' },
    { id: 'sunset-park', state: 'seen' },
  ])
  expect(spots[4]).toMatchObject({ onFoot: false, trains: [{ routes: ['L'] }] })
  expect(spots[4].earliest).toMatch(/^2027-11-07T16:47:06/)
})

it('stays at the spot where the spectator stands', () => {
  const { next, spots } = answerLine(line({ origin: { spotId: 'harlem' }, goal: '4h' }))
  expect([next, spots[9].onFoot]).toEqual(['harlem', true])
})

it.each([
  [{ goal: '4.30' }, 'goal: Do you mean 4:30 or 4:18?'],
  [{ wave: 6 }, 'wave: Give 1 to 5'],
  [{ now: '2027-11-07T10:43:00' }, 'now: Give an ISO instant with its zone'],
  [{ bufferMinutes: 21 }, 'bufferMinutes'],
  [{ origin: { stationId: 'nope' } }, 'No station has this id'],
  [{ origin: { stationId: 'S31' } }, 'Take the ferry'],
  [{ origin: { lat: 51.5, lng: 0 } }, 'No station is within a 3 km walk'],
  [{ sightings: [seen('bay-ridge', '14:00')] }, 'bay-ridge is not after the start'],
  [{ sightings: [seen('atlantic', '15:10'), seen('bay-ridge', '15:19')] }, 'out of course order'],
])('names what is wrong with %j', (changes, message) => {
  expect(answerLine(line(changes)).error).toContain(message)
})
