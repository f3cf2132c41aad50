import type { WindowModel } from '@/domain/watchWindow'

export const windowModel: WindowModel = null
