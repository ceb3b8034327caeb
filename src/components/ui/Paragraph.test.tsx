import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Paragraph } from './Paragraph';

function renderMessage(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  render(<Paragraph testID="message">{'通信状況を確認して、\nもう一度お試しください。'}</Paragraph>);
  return screen.getByTestId('message');
}

it('keeps the line break between two phrases that fit', () => {
  expect(renderMessage(1).children).toEqual(['通信状況を確認して、\nもう一度お試しください。']);
});

it('removes the line break when a phrase is wider than the screen', () => {
  expect(renderMessage(2).children).toEqual(['通信状況を確認して、もう一度お試しください。']);
});
