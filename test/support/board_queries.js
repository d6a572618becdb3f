import {act, fireEvent, screen} from '@testing-library/react-native';

export function getCardLabels() {
  return screen
    .queryAllByTestId('board-card')
    .map(card => card.props['aria-label']);
}

export function performCardAction(cardLabel, actionName) {
  const card = screen.getByRole('button', {name: cardLabel});
  return act(async () =>
    fireEvent(card, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}
