// Fits the watch window's constants on the fitting rows of both years.
import { sourceFolder, writeGenerated } from '../lib/files'
import { readField } from './finishers'
import { fitModel } from './fitModel'

const source = sourceFolder()

writeGenerated(
  'windowModel.json',
  fitModel([...readField(source, 2014).fitting, ...readField(source, 2021).fitting]),
)
