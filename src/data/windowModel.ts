import type { WindowModel } from '@/domain/watchWindow'
import fitted from './generated/windowModel.json'

export const windowModel: WindowModel = fitted
