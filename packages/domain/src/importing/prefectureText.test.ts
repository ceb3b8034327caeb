import { parsePrefectureText } from './prefectureText';

it.each([
  ['香川県', 37],
  ['香川', 37],
  ['かがわ', 37],
  ['Kagawa Prefecture', 37],
  ['３７', 37],
  ['Kyoto', 26],
  ['Kyōto-fu', 26],
  ['東京都台東区', 13],
  ['〒605-0862 京都府京都市', 26],
  ['Kyoto, Japan', 26],
  ['Tokyo Metropolis', 13],
  ['Gifu', 21],
  ['Hokkaido', 1],
  ['Kamakura', null],
  ['', null],
])('reads the prefecture "%s" as %s', (text, expectedCode) => {
  expect(parsePrefectureText(text)).toBe(expectedCode);
});
