import { act, fireEvent, screen } from '@testing-library/react-native'
import { atlas } from '@/data/atlas'
import { situationOf } from '@/domain/situation'
import { navigationRef } from '@/navigation/routes'
import { currentData } from '@/stores/userDataStore'
import { pickTime, tap, wait } from '../setup/harness'
import { aSighting, at } from '../support/raceDay'
import { expectText, openDashboard, restart, saved } from '../support/sightingScreens'

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)
const originName = () => situationOf(atlas, currentData(), Date.now(), 'off').origin.name

async function typeSplit(mark, time) {
  await tap('Add a split')
  type('Mark', mark)
  type('Time', time)
}

it("adds a sighting afterwards from the spot's screen, which alone asks the follow-up", async () => {
  await openDashboard('11:40')
  act(() => navigationRef.navigate('Spot', { runnerId: 'maya', spotId: 'sunset-park' }))
  await wait(1000)
  await tap(/Saw them earlier/)
  await pickTime('Time seen', at('11:09'))
  await tap('Save sighting')
  await tap('Set a custom start')
  expect(screen.getAllByText('Use this start', { includeHiddenElements: true })).toHaveLength(1)
  await tap('Use this start')
  expect(saved()).toEqual({ 'sunset-park': at('11:09') })
  expect(screen.queryByText('Save sighting')).toBeNull()
})

describe('a saved sighting', () => {
  const sightings = [aSighting('sunset-park', '10:34:20')]

  beforeEach(async () => {
    await openDashboard('11:40', { sightings })
    await tap(/^Edit.*Sunset Park/)
  })

  it('takes a new spot and time, with each error beside the field', async () => {
    await pickTime('Time seen', at('9:30'))
    expectText('Maya started at 9:45 AM. Enter a time after that.')
    await pickTime('Time seen', at('11:41'))
    expectText(/11:41 AM, which is still to come/)
    expect(screen.getByRole('button', { name: 'Save sighting' })).toBeDisabled()
    await pickTime('Time seen', at('10:57'))
    await tap(/^Spot, Sunset Park/)
    await tap(/Atlantic Avenue/, 'radio')
    await tap('Save sighting')
    expect(saved()).toEqual({ atlantic: at('10:57') })
    await tap('Undo')
    expect(currentData().sightings).toEqual(sightings)
  })

  it('is removed, and Undo brings it back', async () => {
    await tap('Remove sighting')
    expect(saved()).toEqual({})
    expectText(/^Sunset Park sighting removed. Back to goal pace/)
    await tap('Undo')
    expect(currentData().sightings).toEqual(sightings)
  })

  it('stays as it was when the sheet is closed', async () => {
    await pickTime('Time seen', at('10:40'))
    await tap('Close')
    expect(currentData().sightings).toEqual(sightings)
  })
})

describe('an official split', () => {
  it('is previewed, leaves the spectator where they are, and survives a restart', async () => {
    await openDashboard('11:45')
    await typeSplit('13.1', '1:52:30')
    expectText('Half at 11:37 AM · 8:35/mi')
    expectText('1 h 52 min 30 s after the 9:45 AM start')
    await tap('Save split')
    expectText(/^Half split saved. Pace 8:35\/mi, 7 min ahead of goal. Leave by/)
    await restart()
    expect(saved()).toEqual({ 'split-21097': at('11:37:30') })
    expect(originName()).toBe('14 St-Union Sq')
  })

  it('can be corrected by seconds, and removed', async () => {
    await openDashboard('10:20', {
      sightings: [aSighting('split-5000', '10:13:14', { courseMeters: 5000 })],
    })
    await tap(/^Edit 5K split/)
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('0:28:14')
    type('Time', '28:41')
    await tap('Save split')
    expect(saved()).toEqual({ 'split-5000': at('10:13:41') })
    await tap(/^Edit 5K split/)
    await tap('Remove split')
    expect(screen.queryByText('Official splits')).toBeNull()
  })

  it('asks whether a bare number is miles or kilometers, and takes AM for a clock time', async () => {
    await openDashboard('10:50')
    await typeSplit('10', '10:43 am')
    expect(screen.getByRole('radio', { name: 'Clock time' })).toBeChecked()
    await tap('Save split')
    expectText('Miles or kilometers? Pick Mile 10 or 10K.')
    await tap('10K', 'radio')
    await tap('Save split')
    expect(saved()).toEqual({ 'split-10000': at('10:43') })
  })

  it('keeps what was typed when its sheet is closed, until it is saved', async () => {
    await openDashboard('11:45')
    await typeSplit('half', '1:52')
    await tap('Close')
    await tap('Add a split')
    await tap('Save split')
    expect(saved()).toEqual({ 'split-21097': at('11:37') })
    await tap('Add a split')
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('')
  })

  it('suggests a later wave for a late clock time, but not for a slow elapsed time', async () => {
    await openDashboard('11:45')
    await typeSplit('10k', '11:17 am')
    await tap('Save split')
    expectText('Did Maya start in a later wave?')
    await tap('Cancel')
    type('Time', '1:32:00')
    await tap('Elapsed time', 'radio')
    await tap('Save split')
    expect(saved()).toEqual({ 'split-10000': at('11:17') })
  })

  it('says what is wrong with each field', async () => {
    await openDashboard('11:45')
    await typeSplit('27', '')
    await tap('Save split')
    expectText(/^No split is taken there/)
    expectText(/^Enter the time since their start/)
    await tap('Half', 'radio')
    type('Time', '11:37')
    expectText(/If you typed the time of day, choose Clock time/)
    expect(saved()).toEqual({})
  })

  it('asks before dropping an earlier spot with a later time, and keeps the typing', async () => {
    await openDashboard('11:00', { sightings: [aSighting('sunset-park', '10:50')] })
    await typeSplit('10k', '57:00')
    await tap('Save split')
    expectText(/Sunset Park at 10:50 AM. 10K comes later on the course/)
    await tap('Cancel')
    await tap('Save split')
    await tap('Replace the Sunset Park sighting')
    expect(saved()).toEqual({ 'split-10000': at('10:42') })
  })

  it('corrects a sighting at the same distance without moving the spectator', async () => {
    await openDashboard('12:45', { sightings: [aSighting('east-harlem', '12:38')] })
    await typeSplit('30k', '2:51:10')
    await tap('Save split')
    await tap('Replace with 12:36 PM')
    expect(saved()).toEqual({ 'east-harlem': at('12:36:10') })
    expect(originName()).toBe('East Harlem')
  })
})
