/** A phone's screen reader follows the rows as they are laid out, so a cell needs no id. */
export const useReadingOrder: (index: number) => string | undefined = () => undefined;
