import { act, renderHook } from '@testing-library/react-native';

import { PHONE_SIZE, setWindowSize, TABLET_SIZE } from '../../jest/dimensions';
import { useAllowedOrientation } from './useAllowedOrientation';

it('keeps a phone upright', async () => {
  setWindowSize(PHONE_SIZE);
  const { result } = await renderHook(useAllowedOrientation);
  expect(result.current).toBe('portrait_up');
});

it('lets a tablet turn while its window is narrow', async () => {
  setWindowSize(PHONE_SIZE, TABLET_SIZE);
  const { result } = await renderHook(useAllowedOrientation);
  expect(result.current).toBe('default');
});

it('lets a foldable turn once it is opened', async () => {
  setWindowSize(PHONE_SIZE);
  const { result } = await renderHook(useAllowedOrientation);
  await act(async () => setWindowSize(TABLET_SIZE));
  expect(result.current).toBe('default');
});
