const { colors } = require('./src/styles/colors');

module.exports = {
  content: ['./App.js', './src/**/*.js', '!./src/**/*.test.js'],
  presets: [require('nativewind/preset')],
  // The app has one theme. With the default, "media", NativeWind throws when Expo sets the colour scheme.
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { control: '10px', row: '12px', card: '16px', sheet: '20px' },
    },
  },
};
