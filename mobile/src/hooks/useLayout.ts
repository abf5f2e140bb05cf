import { useWindowDimensions } from 'react-native';

export function useLayout() {
  const { width } = useWindowDimensions();
  return {
    width,
    /** The `md:` breakpoint: room for two panes. */
    isTablet: width >= 768,
    gutter: width >= 768 ? 24 : 16,
  };
}
