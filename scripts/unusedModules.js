/**
 * expo-router imports these on Android for native tabs and toolbars, which the app does not use. They would bring a
 * font of 1 MB and Compose's views. Metro leaves them empty, and so do the phone tests, which shows that to be safe.
 */
module.exports = /^(expo-symbols|@expo\/ui\/jetpack-compose)$/;
