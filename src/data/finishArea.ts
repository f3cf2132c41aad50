// The finish as the organizer's 2026 map lays it out. Outlines follow the streets that bound them.
import { movedBy, type LatLng } from '@/domain/geo'
import { MANHATTAN_GRID_DEG, type FinishArea } from '@/domain/map/finishScene'
import { present } from '@/utils/lists'
import { spotById } from './spots'

const line = present(spotById('finish'), 'finish')

/** A place by its meters east and uptown of the finish line, along the street grid. */
function at(east: number, uptown: number): LatLng {
  return movedBy(movedBy(line, uptown, MANHATTAN_GRID_DEG), east, MANHATTAN_GRID_DEG + 90)
}

const CENTRAL_PARK_WEST = -147
const COLUMBUS_AVENUE = -420
const MID_BLOCK = (CENTRAL_PARK_WEST + COLUMBUS_AVENUE) / 2
const BROADWAY_AT_63RD = -332
/** The source gives the closed zone no edge inside the park, so it is drawn just past the drive. */
const PAST_WEST_DRIVE = 90
const STREET = { 63: -325, 65: -166, 66: -85, 74: 564, 75: 645, 76: 726, 77: 811, 81: 1136 }

const WEST_DRIVE_TO_77TH = [
  line,
  at(-15, 70),
  at(-25, 143),
  at(-21, 240),
  at(-11, 265),
  at(35, 316),
  at(47, 355),
  at(34, 410),
  at(-61, 557),
  at(-77, 617),
  at(-68, 675),
  at(-11, STREET[77]),
]

export const finishArea: FinishArea = {
  year: 2026,
  description:
    'Map of the finish. The line is on West Drive, level with West 67th Street, just past the ticketed grandstands. ' +
    'Free viewing comes before them; enter at Central Park West and West 63rd Street. ' +
    'Finishers walk north, leave the park at West 77th Street and exit at West 76th, 75th or 74th Street. ' +
    'From about West 66th to West 81st Street, the park and the blocks west to Columbus Avenue are for runners only. ' +
    'Family reunion is between Central Park West and Broadway, from West 63rd to West 66th Street.',
  freeViewing: [500, 170],
  grandstands: [120, 0],
  freeEntrance: at(CENTRAL_PARK_WEST, STREET[63]),
  walkOff: [
    ...WEST_DRIVE_TO_77TH,
    at(CENTRAL_PARK_WEST, STREET[77]),
    at(CENTRAL_PARK_WEST, STREET[74]),
  ],
  runnerExits: [STREET[76], STREET[75], STREET[74]].map((street) => at(CENTRAL_PARK_WEST, street)),
  runnersOnly: [
    at(COLUMBUS_AVENUE, STREET[66]),
    at(COLUMBUS_AVENUE, STREET[81]),
    at(PAST_WEST_DRIVE, STREET[81]),
    at(PAST_WEST_DRIVE, 0),
    at(CENTRAL_PARK_WEST, 0),
    at(CENTRAL_PARK_WEST, STREET[66]),
  ],
  reunion: [
    at(CENTRAL_PARK_WEST, STREET[63]),
    at(BROADWAY_AT_63RD, STREET[63]),
    at(COLUMBUS_AVENUE, STREET[65]),
    at(COLUMBUS_AVENUE, STREET[66]),
    at(CENTRAL_PARK_WEST, STREET[66]),
  ],
  places: [
    { text: 'Reunion', at: at(-270, -205) },
    { text: 'Runners only', at: at(-165, 1010) },
    { text: 'Central Park', at: at(220, -200) },
  ],
  walkStreetNames: [
    { text: 'W 63rd St', at: at(-230, STREET[63]) },
    { text: 'Broadway', at: at(-290, -440) },
    { text: 'Central Park West', at: at(CENTRAL_PARK_WEST, -120) },
    { text: 'W 66th St', at: at(MID_BLOCK, STREET[66]) },
    { text: 'Columbus Ave', at: at(COLUMBUS_AVENUE, -400) },
    { text: 'Central Park South', at: at(100, -640) },
  ],
  streetNames: [
    { text: 'W 63rd St', at: at(-255, STREET[63]) },
    { text: 'W 66th St', at: at(MID_BLOCK, STREET[66]) },
    { text: 'W 77th St', at: at(MID_BLOCK, STREET[77]) },
    { text: 'W 81st St', at: at(MID_BLOCK, STREET[81]) },
    { text: 'W 74th St', at: at(MID_BLOCK, STREET[74]) },
    { text: 'Central Park West', at: at(CENTRAL_PARK_WEST, 240) },
    { text: 'Columbus Ave', at: at(COLUMBUS_AVENUE, 240) },
    { text: 'Broadway', at: at(-520, 40) },
    { text: 'Fifth Ave', at: at(700, 240) },
  ],
}
