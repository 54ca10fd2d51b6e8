const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Without inlineRem, a rem is 14 px on phones and 16 px in the browser.
module.exports = withNativeWind(getDefaultConfig(__dirname), { input: './theme/global.css', inlineRem: 16 });
