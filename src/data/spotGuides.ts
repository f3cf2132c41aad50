import type { SpotGuide } from '@/domain/atlas'

/** By spot id. Compass words follow the local street grid, as New Yorkers use them. */
export const SPOT_GUIDES: Record<string, SpotGuide> = {
  'bay-ridge': {
    exit: 'Bay Ridge Avenue, not 68th Street.',
    walkSteps: [],
    tips: [
      'The pink start joins Fourth Avenue a few blocks before this corner, so all three starts come past.',
    ],
  },
  'sunset-park': {
    exit: '36th Street.',
    walkSteps: [],
    tips: ['The D, N and R all run from here to Atlantic Avenue, the next spot.'],
  },
  atlantic: {
    exit: 'Fourth Avenue and Pacific Street, at the D, N and R end of the station.',
    walkSteps: [],
    tips: [
      'The elevator at this exit comes up on the blue and pink side.',
      'The two sides merge just north of here, where runners bear left onto Flatbush Avenue.',
    ],
  },
  'clinton-hill': {
    exit: 'Clinton Avenue. Take the stairs on the south side of Lafayette Avenue.',
    walkSteps: [],
    tips: [
      'All three starts share one roadway from here to the finish.',
      'The station has stairs on both sides of Lafayette Avenue, so check before you go up.',
    ],
  },
  williamsburg: {
    exit: 'Bedford Avenue and North 7th Street.',
    walkSteps: [],
    tips: [
      'If the exit is crowded, leave at Driggs Avenue and walk one block west on North 7th Street.',
      "Every exit is on the runner's right. The nearest official crossing is at Broadway, about 0.6 miles (1 km) back along the course.",
    ],
  },
  'long-island-city': {
    exit: '21st Street, from the E platform. Take the stairs on the south side of 44th Drive.',
    walkSteps: [],
    tips: [
      'This is the last spot before the Queensboro Bridge, which is closed to spectators.',
      'The G and 7 exits at Court Square are also south of the course, a few minutes farther away.',
    ],
  },
  'first-ave-72': {
    exit: 'Second Avenue and East 72nd Street, not 69th Street.',
    walkSteps: [{ title: 'Walk one long block east', detail: 'East 72nd Street to First Avenue.' }],
    tips: [
      'This stretch draws some of the biggest crowds, so allow time to reach the barrier.',
      'The 2026 course map marks official crossings here and at East 69th Street.',
    ],
  },
  'east-harlem': {
    exit: 'Lexington Avenue and East 110th Street.',
    walkSteps: [
      {
        title: 'Walk three long blocks east',
        detail: 'East 110th Street, past Third and Second, to First Avenue.',
      },
    ],
    tips: [
      'Runners come down Fifth Avenue about 4 miles (6 km) later. You can walk west to it without crossing the course.',
    ],
  },
  'mott-haven': {
    exit: 'Alexander Avenue. Take the stairs on the south side of East 138th Street, then go a few steps east to the corner.',
    walkSteps: [],
    tips: [
      'Since 2026, runners go straight here, up to East 141st Street. Older maps show a left turn.',
      'They then pass Third Avenue and East 138th Street, at the other end of the station, about a third of a mile (500 m) later.',
    ],
  },
  harlem: {
    exit: 'Lexington Avenue and East 125th Street.',
    walkSteps: [
      {
        title: 'Walk three blocks west',
        detail: 'East 125th Street, past Park and Madison, to Fifth Avenue.',
      },
    ],
    tips: [
      'The 35 km mark is in this intersection.',
      'One block south, runners turn right to go around Marcus Garvey Park.',
    ],
  },
  'fifth-ave-96': {
    exit: 'Lexington Avenue and East 96th Street.',
    walkSteps: [
      {
        title: 'Walk three blocks west',
        detail:
          'East 96th Street, past Park and Madison, to Fifth Avenue. Stay on the building side, across from Central Park.',
      },
    ],
    tips: [
      'Runners are on a long climb here, with just under 3 miles (5 km) to go.',
      "The finish is on the far side of Central Park, and buses don't cross Fifth Avenue during the race.",
    ],
  },
  finish: {
    exit: 'Broadway and West 60th Street, on the north side of Columbus Circle.',
    walkSteps: [
      {
        title: 'Walk three blocks north',
        detail: 'Up Broadway, then right on West 63rd Street to the park.',
      },
    ],
    gate: 'Central Park West & West 63rd Street',
    tips: [
      'Seats at the line need a ticket. The free standing area is about 550 to 1,600 feet (170 to 500 m) before it, and room is limited.',
      "You can't meet your runner at the line. Agree on a place outside the park, and allow 30 to 60 minutes.",
    ],
  },
}
