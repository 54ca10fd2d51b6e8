const { layout } = require('./theme/layout');
const { palette } = require('./theme/palette');

const px = (size) => `${size}px`;

// Each of these, used or not, has a browser set variables on every element, which slows every frame.
const UNUSED_UTILITIES = [
  ...['backdropFilter', 'borderSpacing', 'boxShadow', 'contain', 'filter', 'fontVariantNumeric'],
  ...['gradientColorStops', 'ringWidth', 'scrollSnapType', 'touchAction'],
];

module.exports = {
  content: { relative: true, files: ['./App.tsx', './{components,navigation,screens,theme}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(UNUSED_UTILITIES.map((name) => [name, false])),
  theme: {
    extend: {
      colors: palette,
      borderRadius: { card: px(layout.cardRadius), field: px(layout.fieldRadius) },
      spacing: { gutter: px(layout.gutter) },
      maxWidth: { readable: px(layout.readableWidth) },
      fontSize: { label: ['11px', '15px'] },
    },
  },
};
