module.exports = {
  assets: ['./assets/fonts', './assets/licenses'],
};
