import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { LIGHT_COLORS } from '../../constants/theme';
import { PrefectureMap } from './PrefectureMap';

const KAGAWA_CODE = 37;

describe('PrefectureMap', () => {
  it.each([
    [0, LIGHT_COLORS.mapShade0],
    [2, LIGHT_COLORS.mapShade1],
    [3, LIGHT_COLORS.mapShade2],
    [10, LIGHT_COLORS.mapShade3],
  ])(
    'known fault 17: fills the SVG path of a prefecture with %i spots in %s',
    async (spotCount, expectedFill) => {
      await renderWithProviders(
        <PrefectureMap spotCountByPrefecture={new Map([[KAGAWA_CODE, spotCount]])} />,
      );

      const kagawa = screen
        .UNSAFE_getAllByType(Path)
        .find(({ props }) => props.testID === `prefecture-${KAGAWA_CODE}`);

      expect(kagawa?.props.fill).toBe(expectedFill);
    },
  );
});
