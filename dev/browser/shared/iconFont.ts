import fontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

/** A phone has the font among its assets. A browser fetches it now, while it has a connection. */
export function loadIconFont(): void {
  const font = new FontFace('MaterialDesignIcons', `url("${fontUrl}")`);
  document.fonts.add(font);
  void font.load();
}
