import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

describe('Button', () => {
  it('calls onPress when pressed', async () => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it.each([{ isBusy: true }, { isDisabled: true }])('ignores a press with %j', async stateProps => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...stateProps} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports its busy state to the screen reader', () => {
    render(<Button label="Save" onPress={jest.fn()} isBusy />);

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });
});
