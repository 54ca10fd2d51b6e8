const { layout } = require('./theme/layout');
const { palette } = require('./theme/palette');

const px = (size) => `${size}px`;

module.exports = {
  content: { relative: true, files: ['./App.tsx', './{components,navigation,screens,theme}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise a browser sets some fifty variables on every element.
  experimental: { optimizeUniversalDefaults: true },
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
