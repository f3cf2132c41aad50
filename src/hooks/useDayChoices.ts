import {
  mustPickRunners,
  plannedRunners,
  withSpotChoice,
  type SpotChoice,
} from '@/domain/dayPlan/choices'
import type { DayChoices, Runner } from '@/domain/records'
import { currentData, editTimeless, useData } from '@/stores/userDataStore'
import { useAfterPaint } from './useAfterPaint'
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
  editTimeless((data) => ({ ...data, dayChoices: { ...data.dayChoices, ...change } }))

function chooseSpot(spotId: string, choice: SpotChoice): void {
  choose({ spots: withSpotChoice(currentData().dayChoices.spots, spotId, choice) })
}

const useStoredChoices = (): DayChoices => useData(({ dayChoices }) => dayChoices)

/** For the controls that make the choices. */
export function useDayChoices(): DayChoiceState {
  return useStateOf(useStoredChoices())
}

/** For what is planned from the choices. It follows a frame late, so that a control answers first. */
export function useSettledChoices(): DayChoiceState & { isBehind: boolean } {
  const latest = useStoredChoices()
  const settled = useAfterPaint(latest) ?? latest
  return { ...useStateOf(settled), isBehind: settled !== latest }
}

function useStateOf(choices: DayChoices): DayChoiceState {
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
