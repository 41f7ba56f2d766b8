exports.callPlugins = [];
