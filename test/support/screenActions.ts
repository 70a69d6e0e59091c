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

/** Draws two strokes that are long enough to pass the signature rules. */
export async function drawSignature(): Promise<void> {
  const pad = await screen.findByLabelText('Signature pad');
  await fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 320, height: 200 } } });
  for (const pageY of [40, 80]) {
    const touch = { identifier: 0, pageX: 0, pageY, locationX: 0, locationY: pageY };
    await fireEvent(pad, 'responderGrant', { nativeEvent: touch });
    for (let pageX = 10; pageX < 150; pageX += 10) {
      await fireEvent(pad, 'responderMove', { nativeEvent: { touches: [{ ...touch, pageX }] } });
    }
  }
}
