// Answers planning questions with the dashboard's own code: one JSON object a line, in and out.
import { createInterface } from 'node:readline'
import { answerLine } from './answer'

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  if (line.trim()) console.log(JSON.stringify(answerLine(line)))
})
