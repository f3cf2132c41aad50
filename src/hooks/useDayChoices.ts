import {
  mustPickRunners,
  plannedRunners,
  withSpotChoice,
  type SpotChoice,
} from '@/domain/dayPlan/choices'
import type { DayChoices, Runner } from '@/domain/records'
import { currentData, edit, useData } from '@/stores/userDataStore'
import { useEntrants } from './useNextRace'

type Choose = (change: Partial<DayChoices>) => void

interface DayChoiceState {
  choices: DayChoices
  choose: Choose
  chooseSpot: (spotId: string, choice: SpotChoice) => void
  /** Everyone in the next race, and those of them whom the plan is for. */
  entrants: readonly Runner[]
  planned: readonly Runner[]
  mustPick: boolean
}

const choose: Choose = (change) =>
  edit((data) => ({ ...data, dayChoices: { ...data.dayChoices, ...change } }))

function chooseSpot(spotId: string, choice: SpotChoice): void {
  choose({ spots: withSpotChoice(currentData().dayChoices.spots, spotId, choice) })
}

export function useDayChoices(): DayChoiceState {
  const choices = useData(({ dayChoices }) => dayChoices)
  const inRace = useEntrants()
  const entrants = inRace.map(({ runner }) => runner)
  return {
    choices,
    choose,
    chooseSpot,
    entrants,
    planned: plannedRunners(entrants, choices),
    mustPick: mustPickRunners(entrants),
  }
}
