// Each source's terms set what these must say. Check them before rewording one.
import { LINKS } from './links'

interface Credit {
  subject: string
  text: string
  link?: { label: string; url: string }
}

export const CREDITS: readonly Credit[] = [
  {
    subject: 'Course and spots',
    text: 'Course line © OpenStreetMap contributors (ODbL), traced by Conquer Hills. Street corners: NYC Open Data. Stations and entrances: MTA open data.',
    link: { label: 'OpenStreetMap copyright', url: LINKS.mapCopyright },
  },
  {
    subject: 'Maps',
    text: 'Map data © OpenStreetMap contributors, available under the Open Database License (openstreetmap.org/copyright). Streets, parks and shoreline: NYC Open Data (Department of Transportation, NYC Parks, Department of City Planning), copies of spring 2026, clipped, simplified, joined and relabelled. The City does not warrant the completeness or accuracy of its data. New Jersey shore and lakes: U.S. Census Bureau.',
  },
  {
    subject: 'Reusing the map data',
    text: "The app's course lines, spot positions and maps are derived from OpenStreetMap, and are offered under the Open Database License 1.0, found at opendatacommons.org.",
  },
  {
    subject: 'Subway',
    text: 'Schedules, stations and entrances were obtained from the Metropolitan Transportation Authority (MTA), which does not license or endorse this app. Ride times are worked out from a regular Sunday schedule of 2026, and may not be accurate, complete or timely.',
  },
  {
    subject: 'How runners slow down',
    text: "“Keep watching until” is fitted on results that New York Road Runners published for past races. No runner's result is in the app.",
  },
  {
    subject: 'Fonts',
    text: 'Sora © 2019 The Sora Project Authors. JetBrains Mono © 2020 The JetBrains Mono Project Authors. Both are under the SIL Open Font License 1.1.',
  },
  {
    subject: 'Icons',
    text: 'Lucide © Lucide Icons and Contributors, under the ISC License. Some derive from Feather © Cole Bemis, under the MIT License.',
  },
]
