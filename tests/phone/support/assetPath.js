/** Turns a required font into its path, for the stand-in of expo-asset. */
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
