const { formatter } = require('@lingui/format-po');
const { compileMessage } = require('@lingui/message-utils/compileMessage');

/** Compiles a catalog, as Lingui's Metro transformer does for the app. */
exports.process = (text) => {
  const messages = Object.entries(formatter().parse(text)).map(([id, { translation, message }]) => [
    id,
    compileMessage(translation || message),
  ]);
  return { code: `exports.messages = ${JSON.stringify(Object.fromEntries(messages))};` };
};
