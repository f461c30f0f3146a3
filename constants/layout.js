export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = { sheet: 28, card: 24, group: 20, button: 16, input: 14, tile: 12, badge: 8 };

export const SIZE = {
  touchTarget: 44,
  pill: 36,
  button: 52,
  input: 52,
  row: 56,
  twoLineRow: 64,
  // Android's navigation bar, the taller of the two native tab bars.
  tabBar: 80,
  // Keeps lines readable, and a row's value near its label, on a tablet.
  contentMaxWidth: 680,
};

/** Centres a screen's header, body and footer in one column. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: SIZE.contentMaxWidth,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
};
