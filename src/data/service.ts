import packed from './generated/service.json'
import type { LineService, ServiceTable } from './subwayTables'

const { vintage, lines } = packed as ServiceTable

export const timetableVintage = vintage

/** The scheduled lines at a spot's station and the rest of its complex, by line and direction. */
export function sundayService(stationId: string): readonly LineService[] {
  return lines[stationId] ?? []
}
