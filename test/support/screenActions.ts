import { fireEvent, screen } from '@testing-library/react-native';

/** Where a sheet repeats the label of the control that opened it, this presses the sheet's. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await fireEvent.press(buttons.at(-1)!);
}

export async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}
