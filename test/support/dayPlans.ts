import { atlas } from '@/data/atlas'
import { planDay } from '@/domain/dayPlan/bestPlan'
import { dayOf } from '@/domain/dayPlan/day'
import { chosenStopsOf } from '@/domain/dayPlan/itinerary'
import { FRESH_DATA } from '@/domain/records'
import { situationOf } from '@/domain/situation'
import { runToEnd } from '@/utils/work'
import { aRunner, JANUARY, someData } from './raceDay'

/** Maya (wave 2, 4:00) and Jonas (wave 3, 4:40), followed from 14 St-Union Sq. */
export const twoRunners = (choices = {}, records = {}) =>
  someData({
    runners: [
      aRunner({ bibColor: 'blue' }),
      aRunner({ id: 'jonas', name: 'Jonas', waveId: '3', goalSeconds: 280 * 60, bibColor: 'pink' }),
    ],
    dayChoices: { ...FRESH_DATA.dayChoices, ...choices },
    ...records,
  })

export const bestPlanOf = (data, now = JANUARY) =>
  runToEnd(
    planDay(dayOf(atlas, situationOf(atlas, data, now, 'off'), data.runners), data.dayChoices),
  )

export const following = (data) => ({ ...data, stops: chosenStopsOf(bestPlanOf(data)) })
