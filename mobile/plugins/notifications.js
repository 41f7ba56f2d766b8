exports.notificationPlugins = [];
