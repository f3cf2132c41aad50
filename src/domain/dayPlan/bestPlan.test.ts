import { describe, expect, it } from 'vitest'
import { atlas } from '@/data/atlas'
import { sampleData } from '../../../dev/sampleData'
import { bestPlanOf, twoRunners } from '../../../test/support/dayPlans'
import { aRunner, aSighting, at, format, JANUARY, planOf } from '../../../test/support/raceDay'
import { legsOf } from '../directions/steps'
import { withoutRunner } from '../edits/runners'
import { withHeading } from '../edits/whereabouts'
import { plannedRunners } from './choices'
import { familyText, runnerTexts } from './shareText'
import { namesAt, planHeadline, refusalReason, refusalTitle } from './words'

const outline = ({ stops }) => stops.map((stop) => `${namesAt(stop)} at ${stop.spot.id}`)

describe('the best plan', () => {
  it('serves two runners at one stop', () => {
    const plan = bestPlanOf(twoRunners({ maxStops: 1 }))
    expect(outline(plan)).toEqual(['Maya and Jonas at bay-ridge'])
    expect(planHeadline(plan)).toBe('See both runners, twice in all')
  })

  it('never watches both sides of Fourth Avenue at once', () => {
    const runners = [aRunner({ bibColor: 'orange' }), twoRunners().runners[1]]
    expect(outline(bestPlanOf(twoRunners({ maxStops: 1 }, { runners })))).toEqual([
      'Maya and Jonas at clinton-hill',
    ])
  })

  it('starts at the spot one is heading to, though its leave time has gone', () => {
    const data = twoRunners()
    const onTheWay = withHeading(data, 'maya', planOf(data, at('9:15')).hero.target, at('9:15'))
    const plan = bestPlanOf(onTheWay, at('9:50'))
    expect([outline(plan)[0], plan.stops[0].presence]).toEqual([
      'Maya and Jonas at bay-ridge',
      'heading',
    ])
  })

  it('counts the stops, pins and sightings of the day so far', () => {
    const sightings = [aSighting('bay-ridge', '10:18')]
    const plan = bestPlanOf(
      twoRunners({ maxStops: 1, spots: { 'bay-ridge': 'pin' } }, { sightings }),
      at('10:20'),
    )
    expect(outline(plan)).toEqual(['Jonas at bay-ridge'])
    expect([planHeadline(plan), plan.refusals]).toEqual(['See both runners, twice in all', []])
  })

  it('does not count an official split as seeing someone', () => {
    const plan = bestPlanOf(
      twoRunners({}, { sightings: [aSighting('5000', '10:14')] }),
      at('10:15'),
    )
    expect(plan.tally.map(({ seen }) => seen)).toEqual([0, 0])
  })

  it.each([
    [
      { stepFree: true, spots: { 'bay-ridge': 'pin' } },
      JANUARY,
      /^Bay Ridge doesn't fit: .* step-free/,
    ],
    [{ spots: { 'bay-ridge': 'pin' } }, at('10:30'), /can't get there in time/],
    [{ spots: { 'bay-ridge': 'pin' } }, at('12:00'), /already passed/],
    [
      { maxStops: 1, endAtFinish: true, spots: { atlantic: 'pin' } },
      JANUARY,
      /^The day can't end at the finish: .* limit/,
    ],
    [{ endAtFinish: true, spots: { finish: 'skip' } }, JANUARY, /chose to skip/],
    [
      { endAtFinish: true, spots: { 'fifth-ave-96': 'pin' } },
      at('13:00'),
      /as well as Fifth Avenue at 96th/,
    ],
  ])('says why it cannot honor %j', (choices, now, words) => {
    const { refusals, stops } = bestPlanOf(twoRunners(choices), now)
    expect(refusals.map((each) => `${refusalTitle(each)}: ${refusalReason(each)}`)).toEqual([
      expect.stringMatching(words),
    ])
    expect(stops).not.toEqual([])
  })
})

it('plans for up to eight runners, and for those picked beyond that', () => {
  const data = sampleData(9)
  const dayChoices = { ...data.dayChoices, runnerIds: ['sample-8'] }
  expect(plannedRunners(data.runners.slice(0, 8), dayChoices)).toHaveLength(8)
  expect(plannedRunners(data.runners, dayChoices)).toEqual([data.runners[8]])
  expect(withoutRunner({ ...data, dayChoices }, 'sample-8').dayChoices.runnerIds).toEqual([])
})

describe('shared text', () => {
  const plan = bestPlanOf(
    twoRunners({ maxStops: 2, spots: { 'bay-ridge': 'pin', atlantic: 'pin' } }),
  )

  it('gives the family every stop, time and train', () => {
    expect(familyText(plan, (stop) => legsOf(atlas, stop), format)).toMatchInlineSnapshot(`
      "Our marathon plan for Sunday, November 7

      1. Bay Ridge (Km 5.8)
      Maya: 10:16–10:20
      Jonas: 10:57–11:01
      Fourth Avenue & Bay Ridge Avenue. Runner's right.
      Leave 14 St-Union Sq by 09:20. N train, then R train, 51 min.

      2. Atlantic Avenue (Km 12.5)
      Jonas: 11:39–11:46
      Fourth Avenue & Pacific Street. Runner's right.
      Leave Bay Ridge after we see Jonas, by about 10:59. R train, 35 min.

      All times are estimates, in New York time."
    `)
  })

  it('gives each runner only their own corners', () => {
    expect(runnerTexts(plan, format).map(({ text }) => text)).toMatchInlineSnapshot(`
      [
        "I'll be cheering for you! Look for me here:
      Km 5.8: Fourth Avenue & Bay Ridge Avenue, on your right (east side).",
        "I'll be cheering for you! Look for me here:
      Km 5.8: Fourth Avenue & Bay Ridge Avenue, on your right (east side).
      Km 12.5: Fourth Avenue & Pacific Street, on your right (east side).",
      ]
    `)
  })
})
