import { useWindowDimensions } from 'react-native';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    /** The `md:` breakpoint: room for two panes. */
    isTablet: width >= 768,
    /** A small phone or a small tablet on its side, where headers and keys must give up height. */
    isShort: height < 760,
    /** A phone on its side. */
    isFlat: height < 480,
    gutter: width >= 768 ? 24 : 16,
  };
}
