module.exports = api => ({
  presets: ['babel-preset-expo'],
  // Tests mock '@env', so that a developer's .env cannot change their results.
  plugins: api.env('test') ? [] : [['module:react-native-dotenv', { quiet: true }]],
});
