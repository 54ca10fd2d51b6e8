module.exports = { content: [], presets: [require('nativewind/preset')] };
