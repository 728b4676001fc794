import { fireEvent, render, screen } from '@testing-library/react-native';
import { SliderRow } from './SliderRow';

async function renderSlider(value: number) {
  const callbacks = { onChange: jest.fn(), onChangeEnd: jest.fn() };
  await render(
    <SliderRow
      {...callbacks}
      title="Height"
      value={value}
      min={1}
      max={12}
      step={0.5}
      formatValue={heightMm => `${heightMm} mm`}
    />,
  );
  return callbacks;
}

const getSlider = () => screen.getByRole('adjustable', { name: 'Height' });

const performAction = (actionName: string) =>
  fireEvent(getSlider(), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

test('a screen reader gets the formatted value and an integer position', async () => {
  await renderSlider(7.5);

  expect(getSlider()).toHaveAccessibilityValue({ text: '7.5 mm', now: 13 });
});

test.each([
  ['increment', 8, 8.5],
  ['decrement', 8, 7.5],
  ['increment', 12, 12],
  ['decrement', 1, 1],
])('%s at %d sets %d', async (actionName, value, expectedValue) => {
  const { onChange } = await renderSlider(value);

  await performAction(actionName);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('a screen reader action is a complete change', async () => {
  const { onChangeEnd } = await renderSlider(8);

  await performAction('increment');

  expect(onChangeEnd).toHaveBeenCalledWith(8.5);
});
