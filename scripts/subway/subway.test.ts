import { rmSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { writeMadeUpFeed } from '../../test/support/madeUpFeed'
import { fastestJourneysTo } from './fastest'
import { readTimetable } from './feed'
import { arrivalOnRaceDay, createReplay } from './replay'
import { createRouter } from './router'
import { deriveService } from './service'
import { deriveStations } from './stations'

const source = writeMadeUpFeed()
const timetable = readTimetable(source)
rmSync(source, { recursive: true })

const ridesTo = createRouter(timetable)
const ride = (from: string, to: string) => ridesTo(to).find((each) => each.fromStationId === from)
const station = (id: string) => deriveStations(timetable).find((each) => each.id === id)
const raceDay = (time: string) => Date.parse(`2027-11-07T${time}-05:00`)

describe('reading a full feed', () => {
  it('takes the last Sunday that has all its trains and no exception', () => {
    expect(timetable).toMatchObject({ sunday: '2027-10-17', feedVersion: 'made-up' })
  })

  it("counts only that season's shuttle, and lists the whole complex", () => {
    expect(deriveService(timetable, 'X').map(Object.values)).toEqual([
      ['X', 'S', 'N', ['Y St'], 20],
      ['C', '1', 'N', ['D St'], 10],
      ['C', '1', 'S', ['A St'], 10],
      ['C', '2', 'N', ['D St'], 10],
    ])
  })

  it("leaves weekday trains and a single odd trip out of a station's lines", () => {
    expect(station('A')?.routes).toEqual(['1', '2', '3'])
  })

  it('keeps a clear direction label and replaces a vague one', () => {
    expect(station('C')?.directions).toEqual({ N: 'Uptown', S: 'Downtown' })
    expect(station('X')).toMatchObject({
      directions: { N: 'Queens', S: 'No departures' },
      stepFree: 'partly',
    })
  })
})

describe('choosing rides', () => {
  it('groups lines that make the same stops, and waits for whichever is first', () => {
    expect(ride('A', 'C')).toMatchObject({
      minutes: 8,
      waitMinutes: 4,
      legs: [{ routes: ['1', '2'], heading: 'Uptown', stops: 2, destinations: ['D St'] }],
    })
  })

  it('keeps an express apart from the locals', () => {
    expect(ride('A', 'D')).toMatchObject({ minutes: 5, legs: [{ routes: ['3'], stops: 1 }] })
  })

  it('counts 5 minutes for a change, and covers the rest with the wait', () => {
    // The trip takes 13 minutes at best, and the shuttle comes every 20.
    expect(ride('A', 'Y')).toMatchObject({
      minutes: 8 + 5 + 3,
      waitMinutes: 13 + 17 - 16,
      legs: [{ toStationId: 'C' }, { fromStationId: 'X', routes: ['S'] }],
    })
  })

  it('counts a walk through a complex at either end', () => {
    expect(ride('C', 'Y')?.minutes).toBe(2 + 3)
    expect(ride('A', 'X')?.minutes).toBe(8 + 2)
    expect(ride('C', 'X')).toMatchObject({ minutes: 2, waitMinutes: 0, legs: [] })
    expect(ride('C', 'C')).toMatchObject({ minutes: 0, waitMinutes: 0, legs: [] })
  })

  it('rides on and comes back where a platform has no trains', () => {
    expect(ride('B', 'A')?.legs).toMatchObject([
      { direction: 'N', toStationId: 'C' },
      { direction: 'S', toStationId: 'A' },
    ])
  })

  it('turns back only where the directions are known to connect', () => {
    expect(ride('C', 'B')).toBeUndefined()
  })

  it('finds no ride from the island', () => {
    expect(ride('P', 'A')).toBeUndefined()
  })
})

describe('replaying on race day', () => {
  const replay = createReplay(timetable)

  it('catches a train to the second, and otherwise the next connection', () => {
    expect(replay(ride('A', 'Y')!, raceDay('10:10:00'))).toBe(raceDay('10:23:00'))
    expect(replay(ride('A', 'Y')!, raceDay('10:10:01'))).toBe(raceDay('10:43:00'))
  })

  it('keeps the first train at 6:00 although the clocks went back', () => {
    expect(replay(ride('A', 'D')!, raceDay('05:15:00'))).toBe(raceDay('06:05:00'))
  })

  it('reads times past 24:00 as Monday, and then runs out of trains', () => {
    const monday = (time: string) => Date.parse(`2027-11-08T${time}-05:00`)
    expect(replay(ride('A', 'D')!, raceDay('23:59:00'))).toBe(monday('00:05:00'))
    expect(replay(ride('A', 'D')!, monday('01:01:00'))).toBe(Infinity)
  })

  it('allows time to cross to the other direction', () => {
    // The 2 reaches C at 10:13, a minute before the train back.
    expect(replay(ride('B', 'A')!, raceDay('10:09:00'))).toBe(raceDay('10:32:00'))
  })

  it('lets the fastest journey use a train that no route relies on', () => {
    const fastest = fastestJourneysTo(timetable, 'Y')('A')
    expect(arrivalOnRaceDay(fastest, raceDay('09:55:00'))).toBe(raceDay('10:01:00'))
    expect(arrivalOnRaceDay(fastest, raceDay('10:01:00'))).toBe(raceDay('10:23:00'))
  })
})
