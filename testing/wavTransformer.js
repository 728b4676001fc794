// The preset turns every asset into the number 1. A file path lets tests tell samples apart and read them.
module.exports = {
  process: (_, filePath) => ({
    code: `module.exports = ${JSON.stringify(filePath)};`,
  }),
};
