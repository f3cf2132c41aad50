/** To one decimal, and still a number, which a console table prints without quotes. */
export const tenths = (value: number): number => Number(value.toFixed(1))

export const percent = (share: number): number => tenths(100 * share)
