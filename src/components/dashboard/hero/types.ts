import type { ReactNode } from 'react'
import type { Spot } from '@/domain/atlas'
import type { Hero } from '@/domain/hero'
import type { Move } from '@/domain/journey'
import type { RunnerPlan } from '@/domain/plan'

/** The ways from the card to another screen or a sheet. */
export interface HeroLinks {
  openSpot: (spot: Spot) => void
  openFinishGuide: () => void
  changeOrigin: () => void
}

/** The taps that turn the card into another. */
export interface HeroAnswers {
  setOff: (move: Move) => void
  cancelTrip: () => void
  arriveAt: (spot: Spot) => void
  sawThemAt: (spot: Spot) => void
  missedThemAt: (move: Move) => void
}

export type HeroOf<Kind extends Hero['kind']> = Extract<Hero, { kind: Kind }>

/** Every kind of card but the one that asks where to start. */
export type AnsweringKind = Exclude<Hero['kind'], 'no-origin'>

export interface CardProps {
  plan: RunnerPlan
  actions: HeroLinks & HeroAnswers
}

export interface HeroProps<Kind extends Hero['kind']> extends CardProps {
  hero: HeroOf<Kind>
}

/** Starts a new line inside a Text, without ending its phrase. */
export type OwnLineComponent = (props: { children: ReactNode }) => ReactNode
