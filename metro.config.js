const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind's default of 14 would make text on phones smaller than on the web.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/components/global.css',
  inlineRem: 16,
});
