import { fireEvent, render, screen } from '@testing-library/react-native';
import { BirthDateField } from '../../src/components/patients/BirthDateField';
import '../../src/i18n/i18n';

test.each([
  ['0903', '09/03'],
  ['09/', '09'],
  ['090342', '09/03/42'],
  ['09031942', '1942-03-09'],
  ['9/3/1942', '1942-03-09'],
])('the text "%s" gives the value "%s"', (text, expectedValue) => {
  const onChange = jest.fn();
  render(<BirthDateField value="" onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Date of birth'), text);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('a complete date is shown day first', () => {
  render(<BirthDateField value="1942-03-09" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('09/03/1942');
});
