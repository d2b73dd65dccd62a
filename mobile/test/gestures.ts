import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const PATIENCE = { timeout: 15_000 };

export const eventually = (check: () => void) => waitFor(check, PATIENCE);
export const find = (testId: string) => screen.findByTestId(testId, {}, PATIENCE);
export const findText = (text: string | RegExp) => screen.findByText(text, {}, PATIENCE);
export const shows = (testId: string, text: string | RegExp) =>
  eventually(() => expect(screen.getByTestId(testId)).toHaveTextContent(text));

export async function press(...testIds: string[]): Promise<void> {
  for (const testId of testIds) fireEvent.press(await find(testId));
}

export const pressText = async (text: string | RegExp) => fireEvent.press(await findText(text));
export const keyIn = (digits: string) => press(...[...digits].map((digit) => `key-${digit}`));
export const typeIn = async (testId: string, text: string) => fireEvent.changeText(await find(testId), text);
