import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Paragraph } from './Paragraph';

function renderMessage({ width = 320, fontScale = 1 }) {
  Dimensions.set({ window: { width, height: 568, scale: 2, fontScale } });
  render(<Paragraph testID="message">{'通信状況を確認して、\nもう一度お試しください。'}</Paragraph>);
  return screen.getByTestId('message');
}

it('keeps the line break between two phrases that fit', () => {
  expect(renderMessage({ width: 320 }).children).toEqual(['通信状況を確認して、\nもう一度お試しください。']);
});

it('removes the line break when the message fits on one line', () => {
  expect(renderMessage({ width: 430 }).children).toEqual(['通信状況を確認して、もう一度お試しください。']);
});

it('removes the line break when a phrase is wider than the screen', () => {
  expect(renderMessage({ fontScale: 2 }).children).toEqual(['通信状況を確認して、もう一度お試しください。']);
});
