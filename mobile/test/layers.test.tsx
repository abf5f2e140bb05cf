import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { Input } from '@/components/ui/Input';
import { Layer, LayerHost } from '@/platform/layers';

/** The text is kept outside the layer, which gets it a render late. */
function DigitsInLayer({ onRender }) {
  const [text, setText] = useState('1');
  return (
    <Layer title="Count" onClose={() => {}}>
      <Profiler id="field" onRender={onRender}>
        <Input label="Digits" value={text} onChangeText={(typed) => setText(typed.replace(/\D/g, ''))} />
      </Profiler>
    </Layer>
  );
}

test('a field in a layer never goes back to its old text while typed in, yet its owner has the last word', () => {
  const shown = new Set();
  const onRender = jest.fn();
  render(<DigitsInLayer onRender={onRender} />, { wrapper: LayerHost });
  const field = screen.getByLabelText('Digits');
  onRender.mockImplementation(() => shown.add(field.props.value));

  fireEvent.changeText(field, '12');
  expect([...shown]).toEqual(['12']);
  fireEvent.changeText(field, '12x');
  expect(field).toHaveDisplayValue('12');
});
