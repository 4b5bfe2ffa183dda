import { useFonts } from 'expo-font';

import { fonts } from '@/constants/theme';

/** Returns whether loading has ended. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({
    [fonts.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
    [fonts.medium]: require('pretendard/dist/public/static/Pretendard-Medium.otf'),
    [fonts.semibold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  });
  return areLoaded || error !== null;
}
